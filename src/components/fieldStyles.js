import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../styles/tokens';

export const TEXT_INPUT_DEFAULTS = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: 2,
  placeholderTextColor: colors.textSubdued,
  selectionColor: colors.accent,
};

export const fieldStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  content: { flex: 1, paddingVertical: 10 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { minWidth: 0, padding: 0, color: colors.text, fontSize: 16 },
  filledInput: { fontWeight: '600' },
});
