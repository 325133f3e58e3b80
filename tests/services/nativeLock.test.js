import '../support/nativeModules';

import { AppState, Platform } from 'react-native';

import { appStateService } from '../../src/services/appStateService';
import { biometricsService } from '../../src/services/biometricsService';
import { screenPrivacyService } from '../../src/services/screenPrivacyService';

const { ExpoLocalAuthentication, ExpoScreenCapture } = globalThis.expo.modules;

describe('biometricsService', () => {
  const { authenticateAsync, getEnrolledLevelAsync } = ExpoLocalAuthentication;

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

    expect(ExpoScreenCapture[methodName]).toHaveBeenCalledTimes(1);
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
