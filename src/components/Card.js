import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import Touchable from './Touchable';
import { colors, gradients, radii, spacing } from '../styles/tokens';

/** A gradient surface. With `onPress` it is one button. */
export default function Card({ children, isHighlighted = false, onPress, style, ...containerProps }) {
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress: () => onPress() };
  return (
    <Container style={[styles.card, isHighlighted && styles.highlighted, style]} {...pressProps} {...containerProps}>
      <LinearGradient {...gradients.card} style={StyleSheet.absoluteFill} />
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.accentOutline },
});
