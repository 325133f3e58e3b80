import { CUSTOMER_ROLES, hasAnyRole } from '@aurelane/domain/roles';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useQuery } from '../../context/queryHooks';
import { useSessionState } from '../../context/SessionContext';
import { createProfileQuery } from '../../stores/queries';
import { spacing } from '../../styles/tokens';
import QueryFallback from '../common/QueryFallback';

/** Renders `children` once the user document of a client, member or owner has loaded, from the cache or the server. */
export default function ProfileGate({ children }) {
  const { session, signOut } = useSessionState();
  const result = useQuery(createProfileQuery(session.userId));
  const [profile] = result.records;

  if (profile && hasAnyRole(profile.roles, CUSTOMER_ROLES)) {
    return children;
  }
  return (
    <SafeAreaView style={styles.container}>
      {profile ? (
        <EmptyState
          icon="desktop-outline"
          title="This app is for clients"
          message="Staff sign in to the operations console on a computer."
        />
      ) : (
        <QueryFallback result={result.status === 'ready' ? { ...result, status: 'error' } : result} />
      )}
      {result.status !== 'loading' && <Button label="Sign out" variant="neutral" onPress={signOut} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, padding: spacing.md, paddingTop: 76 },
});
