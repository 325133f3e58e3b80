import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

export const screenPrivacyService = {
  /** Hides the app in the app switcher, which captures the screen before JavaScript can cover it. */
  setProtected(isProtected) {
    if (Platform.OS === 'ios') {
      return isProtected
        ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return isProtected ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};
