import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The base of every control: a Pressable that dims and scales while it is pressed. */
export default function Touchable({ role = 'button', shouldScale = true, style, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  const pressedStyles = [styles.dimmed, shouldScale && !isMotionReduced && styles.scaled];
  return <Pressable role={role} style={({ pressed }) => [style, pressed && pressedStyles]} {...pressableProps} />;
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.96 }] },
});
