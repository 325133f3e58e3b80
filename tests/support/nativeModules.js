// Import this module before src/services: each library looks up its native module when it loads.
import { NativeModules } from 'react-native';

import { nativeImageManipulator } from './nativeImages';

// The preset imitates Expo Go, where Android has no device token.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const mockAsync = (result) => jest.fn(async () => result);
const mockEmitter = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

// Each library's own JavaScript runs unchanged over these. Tests reach them through `globalThis.expo.modules`.
const expoModules = {
  ExpoBackgroundTask: { getStatusAsync: mockAsync(), registerTaskAsync: mockAsync() },
  ExpoBadgeModule: { getBadgeCountAsync: mockAsync(0), setBadgeCountAsync: mockAsync(true) },
  ExpoCalendar: { createEventInCalendarAsync: mockAsync(), requestCalendarPermissionsAsync: mockAsync() },
  ExpoCamera: { getCameraPermissionsAsync: mockAsync(), requestCameraPermissionsAsync: mockAsync() },
  ExpoContactsNext: {
    Contact: class Contact {
      static presentCreateForm = mockAsync(true);
      // The preset takes a function with no instance method for a plain one, and drops its static members.
      getDetails() {}
    },
  },
  ExpoDocumentPicker: { getDocumentAsync: mockAsync({ canceled: true, assets: null }) },
  ExpoHaptics: { impactAsync: mockAsync(), notificationAsync: mockAsync() },
  ExpoImageManipulator: nativeImageManipulator,
  ExpoIntentLauncher: { startActivity: mockAsync() },
  ExpoLocalAuthentication: { authenticateAsync: mockAsync(), getEnrolledLevelAsync: mockAsync() },
  ExponentImagePicker: { launchImageLibraryAsync: mockAsync({ canceled: true, assets: null }) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: mockAsync() },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: mockAsync(), requestPermissionsAsync: mockAsync() },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: mockAsync() },
  ExpoNotificationScheduler: { scheduleNotificationAsync: mockAsync() },
  ExpoNotificationsEmitter: {
    ...mockEmitter(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse() {
      expoModules.ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValue(null);
    },
  },
  ExpoPrint: { printToFileAsync: mockAsync() },
  ExpoPushTokenManager: { getDevicePushTokenAsync: mockAsync(), unregisterForNotificationsAsync: mockAsync() },
  ExpoScreenCapture: {
    allowScreenCapture: mockAsync(),
    preventScreenCapture: mockAsync(),
    disableAppSwitcherProtection: mockAsync(),
    enableAppSwitcherProtection: mockAsync(),
  },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: mockAsync(null),
    setValueWithKeyAsync: mockAsync(),
  },
  ExpoSharing: { shareAsync: mockAsync() },
  ExpoTaskManager: {
    ...mockEmitter(),
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: mockAsync(false),
    notifyTaskFinishedAsync: mockAsync(),
  },
  ExpoTopicSubscriptionModule: {},
};

Object.assign(globalThis.expo.modules, expoModules);

Object.assign(NativeModules, {
  RNCDatePicker: { open: mockAsync() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: { open: mockAsync() },
  RNCWebViewModule: {},
});
Object.assign(NativeModules.RNCNetInfo, { configure: jest.fn(), getCurrentState: mockAsync({ isConnected: true }) });
