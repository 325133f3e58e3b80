import { configureFonts, MD3DarkTheme } from 'react-native-paper';

import { colors } from './tokens';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: 'System' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.surfaceControl,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSubdued,
    inverseSurface: colors.surfaceControl,
    inverseOnSurface: colors.text,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.danger,
  },
};
