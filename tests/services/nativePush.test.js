import '../support/nativeModules';

import { DeviceEventEmitter, Platform } from 'react-native';

import { pushGateway } from '../../src/services/pushGateway';
import { createNativeError } from '../support/nativeError';
import { buildNotificationsBySource } from '../support/nativeNotifications';
import { setSystemVersion } from '../support/systemVersion';

const expoModules = globalThis.expo.modules;

beforeEach(() => {
  jest.clearAllMocks();
});

describe('pushGateway', () => {
  const DATA = { userId: 'user', notificationId: 'notification' };
  const notificationsBySource = buildNotificationsBySource(DATA);
  const { getPermissionsAsync, requestPermissionsAsync } = expoModules.ExpoNotificationPermissionsModule;
  const listener = jest.fn();

  it('returns the device token with its platform', async () => {
    expoModules.ExpoPushTokenManager.getDevicePushTokenAsync.mockResolvedValue('token');

    expect(await pushGateway.register()).toEqual({ token: 'token', platform: Platform.OS });
  });

  it('dismisses delivered notifications even if the token cannot be deleted', async () => {
    const error = createNativeError('E_REGISTRATION_FAILED');
    expoModules.ExpoPushTokenManager.unregisterForNotificationsAsync.mockRejectedValue(error);

    await Promise.allSettled([pushGateway.unregister()]);

    expect(expoModules.ExpoNotificationPresenter.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('delivers the data of a push in the foreground', () => {
    const unsubscribe = pushGateway.onMessage(listener);

    DeviceEventEmitter.emit('onDidReceiveNotification', notificationsBySource.relay);
    unsubscribe();

    expect(listener.mock.calls).toMatchObject([[DATA]]);
  });

  it.each(Object.entries(notificationsBySource))('delivers the data of a tap from the %s', (_, notification) => {
    const unsubscribe = pushGateway.onOpen(listener);

    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', { notification });
    unsubscribe();

    expect(listener.mock.calls).toMatchObject([[DATA]]);
  });

  it('delivers the tap that launched the app once', () => {
    const response = { notification: notificationsBySource.relay };
    expoModules.ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValue(response);

    pushGateway.onOpen(listener)();
    pushGateway.onOpen(listener)();

    expect(listener.mock.calls).toMatchObject([[DATA]]);
  });

  it('presents a notification at once, under its record ID', async () => {
    await pushGateway.presentNotification({ title: 'New quote', data: DATA });

    expect(expoModules.ExpoNotificationScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
      DATA.notificationId,
      { title: 'New quote', data: DATA },
      Platform.select({ ios: null, android: { type: 'channel', channelId: 'default' } }),
    );
  });

  it('returns the badge count', async () => {
    expoModules.ExpoBadgeModule.getBadgeCountAsync.mockResolvedValue(2);

    expect(await pushGateway.getBadge()).toBe(2);
  });

  it('sets the badge while permission is denied', async () => {
    getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

    await pushGateway.setBadge(3);

    expect(expoModules.ExpoBadgeModule.setBadgeCountAsync).toHaveBeenCalledWith(3);
  });

  it.each([
    ['granted', { status: 'granted', granted: true }],
    ['denied', { status: 'denied', canAskAgain: false }],
    ['undetermined', { status: Platform.select({ ios: 'undetermined', android: 'denied' }), canAskAgain: true }],
  ])('reports the permission as "%s" for %j', async (expectedPermission, response) => {
    setSystemVersion({ ios: '18.0', android: 33 });
    getPermissionsAsync.mockResolvedValue(response);

    expect(await pushGateway.getPermission()).toBe(expectedPermission);
  });

  it('obtains permission, which on Android needs an existing channel', async () => {
    const { setNotificationChannelAsync } = expoModules.ExpoNotificationChannelManager;
    requestPermissionsAsync.mockImplementation(async () => ({
      granted: Platform.OS === 'ios' || setNotificationChannelAsync.mock.calls.length > 0,
    }));

    expect(await pushGateway.requestPermission()).toBe('granted');
  });
});
