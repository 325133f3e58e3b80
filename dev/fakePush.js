import { createEmitter } from './emitter';

/** A PushGateway that records registrations and badges. `injectMessage` and `tapNotification` play the system's part. */
export function createFakePush({ token = 'development-token', platform = 'ios' } = {}) {
  const messages = createEmitter();
  const taps = createEmitter({ shouldKeepUnheard: true });

  const push = {
    permission: 'undetermined',
    registrations: [],
    presentedNotifications: [],
    badge: 0,

    async register() {
      push.registrations.push({ token, platform });
      return { token, platform };
    },
    async unregister() {
      push.presentedNotifications = [];
    },
    async setBadge(count) {
      push.badge = count;
      // As on a phone, clearing the badge dismisses the app's notifications.
      push.presentedNotifications = count === 0 ? [] : push.presentedNotifications;
    },
    async presentNotification(content) {
      push.presentedNotifications.push(content);
    },
    async requestPermission() {
      push.permission = push.permission === 'denied' ? 'denied' : 'granted';
      return push.permission;
    },
    getPermission: async () => push.permission,
    getBadge: async () => push.badge,
    onMessage: messages.subscribe,
    onOpen: taps.subscribe,
    injectMessage: messages.emit,
    tapNotification: taps.emit,
  };
  return push;
}
