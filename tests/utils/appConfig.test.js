import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { dependencies } from '../../package.json';
import widgetNames from '../../src/widgets/widgetNames.json';

function runExpo(...commandArguments) {
  return execFileSync('npx', ['expo', ...commandArguments], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

// Introspection runs every config plugin, and writes no native project.
const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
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

  it('replaces the widget library’s open image provider', () => {
    const libraryManifest = readFileSync(
      'node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml',
      'utf8',
    );
    const [, className, authoritySuffix] = libraryManifest.match(/name="(.*)"\s+android:authorities=".*\}(.*)"/);

    expect(application.provider.map(({ $ }) => $)).toMatchObject([
      { 'android:name': `com.reactnativeandroidwidget${className}`, 'tools:node': 'remove' },
      {
        'android:name': 'com.aurelane.widgets.LauncherImageProvider',
        'android:authorities': config.android.package + authoritySuffix,
      },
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

  it('permits asking whether the device can call', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(['tel']);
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

describe('the generated native projects', () => {
  let projectDirectory;

  // Introspection skips the project files, so a prebuild writes them outside the repository.
  beforeAll(() => {
    projectDirectory = mkdtempSync(join(tmpdir(), 'aurelane-prebuild-'));
    ['app.config.js', 'package.json'].forEach((name) => cpSync(name, join(projectDirectory, name)));
    ['assets', 'node_modules', 'src'].forEach((name) => symlinkSync(resolve(name), join(projectDirectory, name)));
    runExpo('prebuild', projectDirectory, '--no-install');
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  it('includes the source of the widget image provider', () => {
    const sourcePath = 'android/app/src/main/java/com/aurelane/widgets/LauncherImageProvider.java';

    expect(readFileSync(join(projectDirectory, sourcePath), 'utf8')).toMatch(/^package com\.aurelane\.widgets;/);
  });

  it.each(['Aurelane', 'ExpoWidgetsTarget'])('bundles the privacy manifest with the %s target', (targetName) => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;

    const resources = project
      .pbxTargetByName(targetName)
      .buildPhases.flatMap(({ value }) => resourcePhases[value]?.files ?? []);

    expect(resources.map(({ comment }) => comment)).toContain('PrivacyInfo.xcprivacy in Resources');
  });
});
