import { formatPastInstant } from '@aurelane/domain/dateFormat';
import { formatCount } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCurrentTime } from './useCurrentTime';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useUnsentMutations } from '../../context/mutationHooks';
import { useIsOnline } from '../../context/queryHooks';
import { useSession } from '../../context/SessionContext';
import { PROFILE_KEY } from '../../stores/queries';
import { getToneTint, layout, radii, sizes, spacing } from '../../styles/tokens';

// The banner does not scroll, so at full scale it would take a third of the screen.
const MAX_FONT_SCALE = 1.4;

function describeSyncState({ mutations, isOnline, hasFailedListener, isRetrying }) {
  const refusedCount = mutations.filter(({ status }) => status === 'refused').length;
  const changes = formatCount(mutations.length, 'change');
  if (refusedCount > 0) {
    return {
      tone: 'danger',
      icon: 'alert-circle-outline',
      text: `${formatCount(refusedCount, 'change')} couldn’t be sent.`,
    };
  }
  if (!isOnline) {
    const text = mutations.length > 0 ? `Offline. ${changes} will send when you reconnect.` : 'You’re offline.';
    return { tone: 'info', icon: 'cloud-offline-outline', text };
  }
  if (isRetrying && mutations.length > 0) {
    return { tone: 'info', icon: 'sync-outline', text: `Reconnecting. ${changes} will send shortly.` };
  }
  return hasFailedListener ? { tone: 'info', icon: 'cloud-offline-outline', text: 'Offline. Reconnecting…' } : null;
}

export default function SyncBanner({ updatedAt }) {
  const navigation = useNavigation();
  const { queryStore, mutationQueue } = useSession();
  const currentTime = useCurrentTime();
  const mutations = useUnsentMutations();
  const isOnline = useIsOnline();
  const isRetrying = useStore(mutationQueue, (state) => state.failureCount > 0);
  const hasFailedListener = useStore(queryStore, ({ results }) =>
    Object.values(results).some((result) => result.errorCode),
  );
  const lastUpdatedAt = useStore(queryStore, ({ results }) => updatedAt ?? results[PROFILE_KEY].updatedAt);

  const state = describeSyncState({ mutations, isOnline, hasFailedListener, isRetrying });
  if (!state) {
    return null;
  }
  const hasChanges = mutations.length > 0;
  const Container = hasChanges ? Touchable : View;
  const pressProps = hasChanges && { onPress: () => navigation.navigate('UnsentChanges') };

  return (
    <Container aria-live="polite" style={[styles.banner, { backgroundColor: getToneTint(state.tone) }]} {...pressProps}>
      <Icon name={state.icon} tone={state.tone} />
      <View style={layout.fill}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} tone={state.tone}>
          {state.text}
        </AppText>
        {(!isOnline || hasFailedListener) && (
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Updated {formatPastInstant(lastUpdatedAt, currentTime)}
          </AppText>
        )}
      </View>
      {hasChanges && <Icon name="chevron-forward" tone={state.tone} size={16} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
});
