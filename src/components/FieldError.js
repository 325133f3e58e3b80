import { StyleSheet } from 'react-native';

import AppText from './AppText';
import { spacing } from '../styles/tokens';

export default function FieldError({ message }) {
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" aria-live="polite" variant="caption" tone="danger" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xxs },
});
