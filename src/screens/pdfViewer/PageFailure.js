import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { spacing } from '../../styles/tokens';

export default function PageFailure({ pageNumber, onRetry }) {
  return (
    <View style={styles.container}>
      <Notice tone="danger" title={`We couldn’t show page ${pageNumber}`} message="This page may be damaged.">
        <Button label="Retry" variant="neutral" onPress={onRetry} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: spacing.md },
});
