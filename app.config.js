const BACKGROUND_COLOR = '#0A0A0F';
const APPLICATION_ID = 'com.aurelane.app';

module.exports = {
  name: 'Aurelane',
  slug: 'aurelane',
  scheme: 'aurelane',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
    // A backup would restore ciphertext without the key, which never leaves the phone.
    allowBackup: false,
    blockedPermissions: ['android.permission.READ_CONTACTS', 'android.permission.WRITE_CONTACTS'],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    ['expo-contacts', { contactsPermission: 'Aurelane adds your concierge to your contacts when you ask it to.' }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR }],
  ],
};
