import { Platform } from 'react-native';

const buildNotification = (content, trigger) => ({ request: { content, trigger } });

/** Each way in which the current platform's native module serializes a notification that carries `data`. */
export function buildNotificationsBySource(data) {
  return Platform.select({
    ios: {
      // `content.data` is read from the payload's `body` key, which the relay does not set.
      relay: buildNotification({ data: null }, { type: 'push', payload: { aps: { badge: 1 }, ...data } }),
      scheduler: buildNotification({ data }, null),
    },
    android: {
      relay: buildNotification({ data }, { type: 'push', remoteMessage: { data } }),
      scheduler: buildNotification({ dataString: JSON.stringify(data) }, { channelId: 'default' }),
      'launch intent': buildNotification({ data: { 'google.message_id': '1', ...data } }, { type: 'push' }),
    },
  });
}
