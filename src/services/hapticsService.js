import * as Haptics from 'expo-haptics';

import { logFailure } from '../utils/logFailure';

const logHapticsFailure = logFailure('Haptic feedback');

export const hapticsService = {
  playTap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(logHapticsFailure),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logHapticsFailure),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(logHapticsFailure),
};
