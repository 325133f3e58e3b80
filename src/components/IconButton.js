import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';
import { colors, layout, radii, sizes } from '../styles/tokens';

const ICON_TONES = { filled: 'accent', plain: 'default', accent: 'onAccent' };

export default function IconButton({ icon, label, onPress, variant = 'filled', tone, isDisabled, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
      {...props}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? 24 : 21}
        tone={isDisabled ? 'subdued' : (tone ?? ICON_TONES[variant])}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...layout.centered, width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.round },
  filled: { backgroundColor: colors.surfaceControl },
  accent: { backgroundColor: colors.accentBright },
  disabled: { opacity: 0.6 },
});
