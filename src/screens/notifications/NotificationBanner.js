import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getNotificationIcon, useOpenNotification } from './useNotifications';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { useSession } from '../../context/SessionContext';
import { NOTIFICATIONS_QUERY } from '../../stores/queries';
import { colors, layout, radii, spacing } from '../../styles/tokens';

const BANNER_DURATION_MS = 6000;

/** Returns the unread notification that is newer than all of the previous result, if there is one. */
function findArrival(state, previousState) {
  const [newest] = state.results[NOTIFICATIONS_QUERY.key]?.records ?? [];
  const previousRecords = previousState.results[NOTIFICATIONS_QUERY.key]?.records;
  return previousRecords && newest?.readAt === null && newest.createdAt > (previousRecords[0]?.createdAt ?? 0)
    ? newest
    : null;
}

export default function NotificationBanner() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { queryStore } = useSession();
  const openNotification = useOpenNotification();
  const [notification, setNotification] = useState(null);

  useEffect(
    () =>
      queryStore.subscribe((state, previousState) => {
        const arrival = findArrival(state, previousState);
        if (arrival && !(arrival.type === 'message' && navigation.getCurrentRoute().name === 'Messages')) {
          setNotification(arrival);
        }
      }),
    [navigation, queryStore],
  );

  useEffect(() => {
    const timer = notification && setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  function openBanner() {
    setNotification(null);
    openNotification(notification);
  }

  return (
    notification && (
      <Animated.View
        aria-live="polite"
        entering={FadeInUp}
        exiting={FadeOut}
        style={[styles.banner, { top: insets.top + spacing.xxs }]}
      >
        <Card isHighlighted style={styles.card}>
          <ListRow
            icon={getNotificationIcon(notification.type)}
            title={notification.title}
            subtitle={notification.body}
            trailing={null}
            onPress={openBanner}
            style={layout.fill}
          />
          <IconButton
            icon="close"
            label="Dismiss"
            variant="plain"
            tone="subdued"
            onPress={() => setNotification(null)}
          />
        </Card>
      </Animated.View>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    borderRadius: radii.card,
    boxShadow: `0 12px 24px 8px ${colors.scrim}`,
  },
  card: { ...layout.row, gap: 0, paddingVertical: 0, paddingRight: spacing.xxs },
});
