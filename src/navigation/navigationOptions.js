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
  return { headerShown: false, cardStyle: layout.fill, ...(isMotionReduced && { animation: 'fade' }) };
}
