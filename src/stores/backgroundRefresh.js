import { NOTIFICATION_TYPES } from '@aurelane/domain/notification';

import {
  ACTIVE_CARD_QUERY,
  createProfileQuery,
  createUpcomingFlightsQuery,
  NOTIFICATIONS_QUERY,
  resolveQueryPath,
} from './queries';
import { createUserStorage } from './userStorage';
import { buildWidgetTimeline } from '../utils/widgetTimeline';

const ANNOUNCED_UNTIL_NAME = 'announcedUntil';

/** Records that the user has been shown every notification up to `createdAt`, so that none is raised again. */
export function saveAnnouncedUntil(storage, userId, createdAt) {
  return createUserStorage(storage, userId, 'notifications').setItem(ANNOUNCED_UNTIL_NAME, createdAt);
}

async function refreshBadge({ functions, push }) {
  const { unreadCount } = await functions.callFunction('countUnreadMessages', {});
  // Setting zero also dismisses every notification, so it is set only when the count has changed.
  if (unreadCount > 0 || (await push.getBadge()) > 0) {
    await push.setBadge(unreadCount);
  }
}

async function raiseNewNotifications({ push, storage }, userId, fetchRecords) {
  const [notifications, announcedUntil] = await Promise.all([
    fetchRecords(NOTIFICATIONS_QUERY),
    createUserStorage(storage, userId, 'notifications').getItem(ANNOUNCED_UNTIL_NAME),
  ]);
  const newNotifications = notifications.filter(
    ({ createdAt, readAt, isPushed }) => createdAt > announcedUntil && readAt === null && !isPushed,
  );
  for (const { id, type, recordId, title, createdAt } of newNotifications.reverse()) {
    await push.presentNotification({
      title,
      body: NOTIFICATION_TYPES[type]?.pushText,
      data: { userId, notificationId: id, type, recordId },
    });
    await saveAnnouncedUntil(storage, userId, createdAt);
  }
}

async function refreshWidget({ widget }, userId, fetchRecords) {
  const currentTime = Date.now();
  const queries = [createProfileQuery(userId), ACTIVE_CARD_QUERY, createUpcomingFlightsQuery(currentTime)];
  const [[profile], [card], flights] = await Promise.all(queries.map(fetchRecords));
  await widget.updateWidget(
    buildWidgetTimeline({ card: profile.roles.includes('member') && card, flights }, currentTime),
  );
}

/**
 * Updates the badge, notifications and widget with no React tree. A step that fails changes nothing, and does not
 * stop the others. Resolves with whether every step succeeded.
 */
export async function runBackgroundRefresh(services) {
  const userId = await services.auth.loadUserId();
  if (!userId) {
    return true;
  }
  const fetchRecords = (query) => services.database.fetchRecords(resolveQueryPath(query, userId));
  // The badge goes first, because clearing it would dismiss a notification that was just raised.
  const badgeResults = await Promise.allSettled([refreshBadge(services)]);
  const otherResults = await Promise.allSettled([
    raiseNewNotifications(services, userId, fetchRecords),
    refreshWidget(services, userId, fetchRecords),
  ]);
  return [...badgeResults, ...otherResults].every(({ status }) => status === 'fulfilled');
}
