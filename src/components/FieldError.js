import { StyleSheet } from 'react-native';

import AppText from './AppText';
import { useAnnouncement } from './useAnnouncement';
import { spacing } from '../styles/tokens';

export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" tone="danger" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xxs },
});
