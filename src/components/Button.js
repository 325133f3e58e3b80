import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { colors, gradients, layout, radii, sizes, spacing, toneColors, getToneTint } from '../styles/tokens';

const LABEL_TONES = { primary: 'onAccent', outline: 'accent', neutral: 'default', danger: 'danger', quiet: 'subdued' };

export default function Button({ label, onPress, variant = 'primary', icon, isDisabled, isPending, style, ...props }) {
  const tone = isDisabled ? 'subdued' : LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && variant !== 'quiet' && styles.disabled, style]}
      {...props}
    >
      {variant === 'primary' && !isDisabled && <LinearGradient {...gradients.accent} style={StyleSheet.absoluteFill} />}
      {isPending && <ActivityIndicator size={18} color={toneColors[tone]} />}
      {icon && !isPending && <Icon name={icon} tone={tone} />}
      <AppText variant="label" tone={tone} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.centered,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  outline: { borderWidth: 1, borderColor: colors.accentOutline },
  neutral: { backgroundColor: colors.surfaceControl },
  danger: { backgroundColor: getToneTint('danger') },
  quiet: { minHeight: sizes.touchTarget },
  disabled: { backgroundColor: colors.surfaceControl, borderWidth: 0, opacity: 0.7 },
  label: { flexShrink: 1, fontWeight: '700' },
});
