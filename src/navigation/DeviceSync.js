import { useEffect } from 'react';

import { useIsContentVisible } from '../context/lockHooks';
import { useHasRole, useQuery } from '../context/queryHooks';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useCurrentTime } from '../screens/common/useCurrentTime';
import { useUnreadMessages } from '../screens/messages/useUnreadMessages';
import { saveAnnouncedUntil } from '../stores/backgroundRefresh';
import { ACTIVE_CARD_QUERY, createUpcomingFlightsQuery, NOTIFICATIONS_QUERY } from '../stores/queries';
import { logFailure } from '../utils/logFailure';
import { buildWidgetTimeline } from '../utils/widgetTimeline';

function useIconBadge() {
  const { push } = useServices();
  const { userId } = useSession();
  const isVisible = useIsContentVisible();
  const { unreadIds, records, isLive } = useUnreadMessages();
  const unreadCount = unreadIds.length;
  // A cached count may be older than the one that a push set, so offline only reading a message changes the badge.
  const isCountCurrent = isLive || unreadCount < records.length;

  useEffect(() => {
    if (isCountCurrent && isVisible) {
      push.setBadge(unreadCount).catch(logFailure('Badge update'));
    }
  }, [isCountCurrent, isVisible, push, unreadCount]);

  useEffect(
    () =>
      push.onMessage((data) => {
        if (data.userId === userId && data.unreadCount !== undefined) {
          push.setBadge(Number(data.unreadCount)).catch(logFailure('Badge update'));
        }
      }),
    [push, userId],
  );
}

function useWidget() {
  const { widget } = useServices();
  const isMember = useHasRole('member');
  const cardResult = useQuery(isMember ? ACTIVE_CARD_QUERY : null);
  const { records: flights, status } = useQuery(createUpcomingFlightsQuery(useCurrentTime()));
  const [card] = cardResult.records;
  const isLoaded = status === 'ready' && (!isMember || cardResult.status === 'ready');

  useEffect(() => {
    if (isLoaded) {
      widget.updateWidget(buildWidgetTimeline({ card, flights }, Date.now())).catch(logFailure('Widget update'));
    }
  }, [card, flights, isLoaded, widget]);
}

function useAnnouncedNotifications() {
  const { storage } = useServices();
  const { userId } = useSession();
  const isVisible = useIsContentVisible();
  const newestCreatedAt = useQuery(NOTIFICATIONS_QUERY).records[0]?.createdAt;

  useEffect(() => {
    if (isVisible && newestCreatedAt) {
      saveAnnouncedUntil(storage, userId, newestCreatedAt).catch(logFailure('Notification cursor write'));
    }
  }, [isVisible, newestCreatedAt, storage, userId]);
}

/** Keeps what the phone shows outside the app in step with the account. */
export default function DeviceSync() {
  useIconBadge();
  useWidget();
  useAnnouncedNotifications();
  return null;
}
