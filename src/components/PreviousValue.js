import { StyleSheet } from 'react-native';

import AppText from './AppText';

/** A value that staff replaced. It renders nothing without `text`. */
export default function PreviousValue({ text, align }) {
  if (!text) {
    return null;
  }
  return (
    <AppText aria-label={`Previously ${text}`} variant="caption" align={align} style={styles.struck}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
