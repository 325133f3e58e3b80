import { StyleSheet, View } from 'react-native';

import EmptyState from './EmptyState';
import { colors } from '../styles/tokens';

/** A whole-window message for an error that stops the app. It needs no provider above it. */
export default function FatalError({ title, message, onRetry }) {
  return (
    <View style={styles.container}>
      <EmptyState icon="warning-outline" title={title} message={message} actionLabel="Try again" onAction={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
});
