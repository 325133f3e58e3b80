const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const SOURCE_NAME = 'LauncherImageProvider.java';

function replaceProvider(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const providers = [
    { $: { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' } },
    {
      $: {
        'android:name': 'com.aurelane.widgets.LauncherImageProvider',
        'android:authorities': `${config.android.package}.rnwidget.imageprovider`,
        'android:exported': 'true',
      },
    },
  ];
  // `expo prebuild --no-clean` runs over the previous project.
  if (application.provider?.some(({ $ }) => $['android:name'].endsWith('.LauncherImageProvider'))) {
    return config;
  }

  application.provider = [...(application.provider ?? []), ...providers];
  // From Android 11, an app can look up the launcher only if it declares this query.
  const homeIntent = {
    action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
    category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
  };
  config.modResults.manifest.queries[0].intent.push(homeIntent);
  return config;
}

async function copyProviderSource(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/java/com/aurelane/widgets');
  await cp(path.join(__dirname, 'android', SOURCE_NAME), path.join(directory, SOURCE_NAME));
  return config;
}

/**
 * react-native-android-widget serves each widget's image, with its hours and next departure, to any app on the phone.
 * This replaces its provider with one that checks the caller. Remove the plugin once the library does that.
 */
module.exports = function withLauncherImageProvider(config) {
  return withPlugins(config, [
    [withAndroidManifest, replaceProvider],
    [withDangerousMod, ['android', copyProviderSource]],
  ]);
};
