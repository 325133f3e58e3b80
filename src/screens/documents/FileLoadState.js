import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import EmptyState from '../../components/EmptyState';
import TransferProgress from '../../components/TransferProgress';
import { useIsOnline } from '../../context/queryHooks';
import { colors, radii, spacing } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';

export default function FileLoadState({ error, fraction, retryLoad }) {
  const isOnline = useIsOnline();
  if (error && !isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not saved on this phone"
        message="Open it once with a connection, and it will open offline from then on."
        actionLabel="Retry"
        onAction={retryLoad}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="warning-outline"
        title="We couldn’t download this"
        message={getErrorMessage(error)}
        actionLabel="Retry"
        onAction={retryLoad}
      />
    );
  }
  return (
    <View style={styles.page}>
      {fraction === null ? (
        <ActivityIndicator aria-label="Loading" />
      ) : (
        <TransferProgress label="Downloading" fraction={fraction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    maxHeight: 500,
    marginHorizontal: spacing.md,
    padding: 48,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
});
