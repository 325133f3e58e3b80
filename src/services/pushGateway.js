import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Must equal `defaultChannel` in app.config.js, which receives the relay's pushes.
const ANDROID_CHANNEL_ID = 'default';
const ANDROID_13_API_LEVEL = 33;

/** The relay's data arrives in the trigger on each platform, and a local notification's in its content. */
function getNotificationData({ request: { content, trigger } }) {
  return { ...content.data, ...trigger?.payload, ...trigger?.remoteMessage?.data };
}

function getPermissionStatus({ granted, canAskAgain, status }) {
  if (granted) {
    return 'granted';
  }
  // Android 13 reports "denied" before the first request.
  const canAndroidAsk = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL && canAskAgain;
  return status === 'undetermined' || canAndroidAsk ? 'undetermined' : 'denied';
}

// Android shows its permission dialog only after a channel exists.
async function createChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Flights and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** The PushGateway on the native device token. No foreground handler is set, because the app draws its own banner. */
export const pushGateway = {
  /** Resolves with `{ token, platform }`. */
  async register() {
    await createChannel();
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type };
  },

  /** Stops delivery to this phone, and removes what was already delivered. */
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onMessage(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(getNotificationData(notification)),
    );
    return () => subscription.remove();
  },

  /** Calls `listener` once for each tapped notification, including the one that launched the app. */
  onOpen(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(getNotificationData(response.notification));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  getBadge: () => Notifications.getBadgeCountAsync(),
  setBadge: (count) => Notifications.setBadgeCountAsync(count),

  presentNotification: (content) =>
    Notifications.scheduleNotificationAsync({
      identifier: content.data.notificationId,
      content,
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
    }),

  /** Resolves with "granted", "denied" or "undetermined". */
  getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
};
