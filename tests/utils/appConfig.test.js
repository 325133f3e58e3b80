import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';
import widgetNames from '../../src/widgets/widgetNames.json';

// Introspection runs every config plugin, and writes no native project.
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  }),
);
const { android, ios } = config._internal.modResults;

describe('the Android configuration', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const getName = (element) => element.$['android:name'];

  function listLibraryPermissions(packageName) {
    const path = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
    const xml = existsSync(path) ? readFileSync(path, 'utf8') : '';
    return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
  }

  it('keeps only the permissions in use, after merging those of its libraries', () => {
    const elements = manifest['uses-permission'];
    const removedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    const names = new Set([...elements.map(getName), ...Object.keys(dependencies).flatMap(listLibraryPermissions)]);

    expect([...names].filter((name) => !removedNames.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it('disables backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('declares a receiver for each widget size', () => {
    const expectedNames = Object.values(widgetNames.android).map((name) => `.widget.${name}`);

    expect(application.receiver.map(getName)).toEqual(expectedNames);
  });
});

describe('the iOS configuration', () => {
  // expo-dev-client removes its local network string from a release build.
  const purposeKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  it('has a purpose string only for each permission in use', () => {
    expect(purposeKeys.toSorted()).toEqual([
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
      'NSCameraUsageDescription',
      'NSContactsUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("keeps no plugin's default purpose string", () => {
    expect(purposeKeys.filter((key) => !ios.infoPlist[key].startsWith(config.name))).toEqual([]);
  });

  it('permits the background task', () => {
    expect(ios.infoPlist).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  it('shares an app group with the widget extension', () => {
    const entitlement = { 'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`] };
    const [extension] = config.extra.eas.build.experimental.ios.appExtensions;

    expect([ios.entitlements, extension.entitlements]).toMatchObject([entitlement, entitlement]);
  });

  it('declares each required-reason API in the privacy manifest', () => {
    const { NSPrivacyAccessedAPITypes } = config.ios.privacyManifests;

    expect(NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType).sort()).toEqual([
      'NSPrivacyAccessedAPICategoryDiskSpace',
      'NSPrivacyAccessedAPICategoryFileTimestamp',
      'NSPrivacyAccessedAPICategorySystemBootTime',
      'NSPrivacyAccessedAPICategoryUserDefaults',
    ]);
  });
});
