import { DarkTheme } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, layout } from '../styles/tokens';

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accentBright,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.accentBright,
  },
};

export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  // A list whose screen has lost its layout measures each row as empty, and then mounts and pages through all of them.
  return {
    headerShown: false,
    detachPreviousScreen: false,
    cardStyle: layout.fill,
    ...(isMotionReduced && { animation: 'fade' }),
  };
}
