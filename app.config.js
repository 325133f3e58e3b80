const widgetPlugins = require('./src/widgets/widgetPlugins.config');
const withLauncherImageProvider = require('./src/widgets/withLauncherImageProvider.config');
const withWidgetPrivacyManifest = require('./src/widgets/withWidgetPrivacyManifest.config');

const BACKGROUND_COLOR = '#0A0A0F';
const ACCENT_COLOR = '#C9A84C';
const APPLICATION_ID = 'com.aurelane.app';
// Both stores refuse an upload that repeats a build number.
const BUILD_NUMBER = 1;

const PURPOSES = {
  calendar: 'Aurelane adds a flight to your calendar when you ask it to.',
  camera: 'Aurelane uses the camera to scan passports and licences.',
  contacts: 'Aurelane adds your concierge to your contacts when you ask it to.',
  faceId: 'Aurelane uses Face ID to keep your trips and documents private.',
  photos: 'Aurelane reads only the photos that you choose to send or scan.',
  savePhoto: 'Aurelane saves an image to your photos when you ask it to.',
};

// Libraries declare these, but the app uses only system forms and pickers, which need none of them.
// DETECT_SCREEN_CAPTURE must not be listed: from Android 14, expo-screen-capture throws at launch without it.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_CALENDAR',
  'READ_CONTACTS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);
// A dependency of expo-application declares this.
const INSTALL_REFERRER_PERMISSION = 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE';

const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PurchaseHistory',
  'PhotosorVideos',
  'CustomerSupport',
  'OtherUserContent',
  'OtherDataTypes',
];
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    infoPlist: {
      // Linking.canOpenURL rejects for an unlisted scheme that no app handles.
      LSApplicationQueriesSchemes: ['tel'],
      // The share sheet's Save Image action runs in the app's process, and needs this string.
      NSPhotoLibraryAddUsageDescription: PURPOSES.savePhoto,
    },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
    // Only a device push token needs this file.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would restore ciphertext without the key, which never leaves the phone.
    allowBackup: false,
    blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, INSTALL_REFERRER_PERMISSION],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    [
      'expo-calendar',
      {
        calendarPermission: PURPOSES.calendar,
        writeOnlyCalendarPermission: PURPOSES.calendar,
        writeOnlyAccess: true,
        remindersPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PURPOSES.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-contacts', { contactsPermission: PURPOSES.contacts }],
    [
      'expo-image-picker',
      { photosPermission: PURPOSES.photos, cameraPermission: PURPOSES.camera, microphonePermission: false },
    ],
    ['expo-local-authentication', { faceIDPermission: PURPOSES.faceId }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'default' }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: PURPOSES.faceId }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR }],
    withLauncherImageProvider,
    withWidgetPrivacyManifest,
    ...widgetPlugins,
  ],
};
