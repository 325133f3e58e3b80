import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import { sizes } from '../styles/tokens';

export default function TextButton({ label, onPress, tone = 'accent', style, ...touchableProps }) {
  return (
    <Touchable onPress={() => onPress()} style={[styles.button, style]} {...touchableProps}>
      <AppText variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  label: { fontSize: 14 },
});
