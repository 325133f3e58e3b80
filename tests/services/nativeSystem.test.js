import '../support/nativeModules';

import { startActivityAsync } from 'expo-intent-launcher';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { appStateService } from '../../src/services/appStateService';
import { biometricsService } from '../../src/services/biometricsService';
import { calendarService } from '../../src/services/calendarService';
import { cameraPermissionService } from '../../src/services/cameraPermissionService';
import { contactsService } from '../../src/services/contactsService';
import { hapticsService } from '../../src/services/hapticsService';
import { linkingService } from '../../src/services/linkingService';
import { networkService } from '../../src/services/networkService';
import { screenPrivacyService } from '../../src/services/screenPrivacyService';
import { setSystemVersion } from '../support/systemVersion';

const expoModules = globalThis.expo.modules;

globalThis.fetch = jest.fn(() => new Promise(() => {}));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('biometricsService', () => {
  const { authenticateAsync, getEnrolledLevelAsync } = expoModules.ExpoLocalAuthentication;

  it.each([
    [0, 'none'],
    [1, 'passcode'],
    [2, 'biometric'],
    [3, 'biometric'],
  ])('maps security level %i to "%s"', async (level, expectedLevel) => {
    getEnrolledLevelAsync.mockResolvedValue(level);

    expect(await biometricsService.getEnrolledLevel()).toBe(expectedLevel);
  });

  it.each([
    [undefined, 'success'],
    ['authentication_failed', 'failed'],
    ['lockout', 'failed'],
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
  ])('maps the error %s to "%s"', async (error, expectedOutcome) => {
    authenticateAsync.mockResolvedValue({ success: !error, error });

    expect(await biometricsService.authenticateUser()).toBe(expectedOutcome);
  });
});

describe('screenPrivacyService', () => {
  it.each([
    [true, Platform.select({ ios: 'enableAppSwitcherProtection', android: 'preventScreenCapture' })],
    [false, Platform.select({ ios: 'disableAppSwitcherProtection', android: 'allowScreenCapture' })],
  ])('maps setProtected(%s) to %s', async (isProtected, methodName) => {
    await screenPrivacyService.setProtected(isProtected);

    expect(expoModules.ExpoScreenCapture[methodName]).toHaveBeenCalledTimes(1);
  });
});

describe('calendarService', () => {
  const { createEventInCalendarAsync, requestCalendarPermissionsAsync } = expoModules.ExpoCalendar;
  const [startDate, endDate] = ['2027-03-14T14:00:00.000Z', '2027-03-14T16:30:00.000Z'];
  const event = { title: 'Flight to Aspen', startAt: Date.parse(startDate), endAt: Date.parse(endDate) };
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

  it('opens the system form without calendar access', async () => {
    setSystemVersion({ ios: '17.0', android: 34 });

    await calendarService.presentNewEvent(event);

    expect(createEventInCalendarAsync).toHaveBeenCalledWith({ title: event.title, startDate, endDate });
  });

  it('needs calendar access only on iOS 16', async () => {
    setSystemVersion({ ios: '16.4', android: 24 });

    const reason = await calendarService.presentNewEvent(event).catch((error) => error.reason);

    expect(reason).toBe(Platform.select({ ios: 'calendar-denied', android: undefined }));
  });
});

describe('contactsService', () => {
  it('fills the system form with the name and phone number', async () => {
    await contactsService.presentNewContact({ displayName: 'Ana de Vries', phone: '+1 212 555 0100' });

    const [presentForm, expectedArguments] = Platform.select({
      ios: [
        expoModules.ExpoContactsNext.Contact.presentCreateForm,
        [{ givenName: 'Ana', familyName: 'de Vries', phones: [{ number: '+1 212 555 0100' }] }],
      ],
      android: [
        startActivityAsync,
        ['android.intent.action.INSERT', { extra: { name: 'Ana de Vries', phone: '+1 212 555 0100' } }],
      ],
    });
    expect(presentForm.mock.calls).toMatchObject([expectedArguments]);
  });
});

describe('cameraPermissionService', () => {
  it.each([
    ['isGranted', 'getCameraPermissionsAsync', false],
    ['requestAccess', 'requestCameraPermissionsAsync', true],
  ])('answers %s from %s', async (methodName, nativeMethodName, granted) => {
    expoModules.ExpoCamera[nativeMethodName].mockResolvedValueOnce({ granted });

    expect(await cameraPermissionService[methodName]()).toBe(granted);
  });
});

describe('hapticsService', () => {
  it.each([
    ['playTap', 'impactAsync', 'light'],
    ['playSuccess', 'notificationAsync', 'success'],
    ['playError', 'notificationAsync', 'error'],
  ])('maps %s to %s("%s")', async (methodName, nativeMethodName, expectedType) => {
    await hapticsService[methodName]();

    expect(expoModules.ExpoHaptics[nativeMethodName]).toHaveBeenCalledWith(expectedType);
  });
});

describe('linkingService', () => {
  Linking.openURL.mockResolvedValue();

  it('dials a number without its trunk prefix', async () => {
    await linkingService.callPhone('+44 (0)20 7946 0000');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460000');
  });

  it('reports a device that cannot call', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(linkingService.callPhone('+12125550100')).rejects.toMatchObject({ reason: 'call-unavailable' });
  });

  it('opens directions in the maps app', async () => {
    await linkingService.openDirections('A & B');

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({ ios: 'maps://?daddr=A%20%26%20B', android: 'geo:0,0?q=A%20%26%20B' }),
    );
  });

  it('delivers one initial URL for each iOS process or Android activity', async () => {
    const listener = jest.fn();
    async function mountAndUnmount(initialUrl, unmountState) {
      Linking.getInitialURL.mockResolvedValue(initialUrl);
      const unsubscribe = linkingService.subscribeToUrls(listener);
      await Linking.getInitialURL();
      AppState.currentState = unmountState;
      unsubscribe();
    }

    await mountAndUnmount('aurelane://call', 'active');
    await mountAndUnmount('aurelane://call', 'background');
    await mountAndUnmount('aurelane://messages', 'active');

    expect(listener.mock.calls.flat()).toEqual(
      Platform.select({ ios: ['aurelane://call'], android: ['aurelane://call', 'aurelane://messages'] }),
    );
  });
});

describe('appStateService', () => {
  it('reads the state at each call, because it changes during launch', () => {
    AppState.currentState = 'inactive';

    expect(appStateService.getStatus()).toBe('inactive');
  });

  it('removes its listener on unsubscribe', () => {
    appStateService.subscribe(jest.fn())();

    expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
  });
});

describe('networkService', () => {
  function observeNativeState(state) {
    const listener = jest.fn();
    const unsubscribe = networkService.subscribe(listener);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    unsubscribe();
    return listener.mock.lastCall[0];
  }

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to %s', (isConnected, expectedHasNetwork) => {
    expect(observeNativeState({ isConnected })).toBe(expectedHasNetwork);
  });

  it('sends no reachability request', () => {
    observeNativeState({ isConnected: true });

    expect(fetch).not.toHaveBeenCalled();
  });
});
