// Every Firestore query of the app. `key` names a query's listener and its cache entry.
import { DAY_MS } from '@aurelane/domain/duration';
import { PENDING_CARD_STATUSES } from '@aurelane/domain/jetCard';
import { MAX_PASSENGER_COUNT } from '@aurelane/domain/limits';
import { addLocalMonths, parseAsUtc } from '@aurelane/domain/localTime';
import { OPEN_REQUEST_STATUSES } from '@aurelane/domain/requestStatus';
import { TREND_MONTH_COUNT } from '@aurelane/domain/statement';

const PAGE_SIZE = 20;

export const PROFILE_KEY = 'profile';

/** A query's `path` is relative to the user's document unless it has `isRootPath`. */
export function resolveQueryPath(query, userId) {
  return query.isRootPath ? query : { ...query, path: `users/${userId}/${query.path}` };
}

export function createProfileQuery(userId) {
  return { key: PROFILE_KEY, path: 'users', id: userId, isRootPath: true };
}

export function createRecordQuery(path, id) {
  return { key: `${path}/${id}`, path, id };
}

// A filter on the current time is rounded, so that its listener restarts once a day and not on every render.
function floorToDay(instant) {
  return Math.floor(instant / DAY_MS) * DAY_MS;
}

export const FLIGHT_LOG_QUERY = {
  key: 'flightLog',
  path: 'flights',
  filters: [['portalConfirmed', '==', true]],
  order: [['departAt', 'desc']],
  pageSize: PAGE_SIZE,
};

export function createUpcomingFlightsQuery(currentTime) {
  return {
    key: 'upcomingFlights',
    path: 'flights',
    filters: [
      ['portalConfirmed', '==', true],
      ['status', '==', 'confirmed'],
      ['arriveAt', '>=', floorToDay(currentTime)],
    ],
    order: [['departAt', 'asc']],
    pageSize: 10,
  };
}

/** The latest flight that was completed since yesterday. */
export function createJustCompletedQuery(currentTime) {
  return {
    key: 'justCompleted',
    path: 'flights',
    filters: [['completedAt', '>=', floorToDay(currentTime - DAY_MS)]],
    order: [['completedAt', 'desc']],
    pageSize: 1,
  };
}

export const REQUESTS_QUERY = {
  key: 'requests',
  path: 'flightRequests',
  order: [['createdAt', 'desc']],
  pageSize: PAGE_SIZE,
};

export const OPEN_REQUESTS_QUERY = {
  ...REQUESTS_QUERY,
  key: 'openRequests',
  filters: [['status', 'in', OPEN_REQUEST_STATUSES]],
  pageSize: 10,
};

export function createQuotesQuery(requestId) {
  return {
    key: `requestQuotes/${requestId}`,
    path: 'quotes',
    filters: [['requestId', '==', requestId]],
    order: [['createdAt', 'desc']],
    pageSize: PAGE_SIZE,
  };
}

function createListQuery(key, path, options) {
  return { key, path, order: [['createdAt', 'desc']], pageSize: PAGE_SIZE, ...options };
}

export function createOpenQuotesQuery(currentTime) {
  const filters = [
    ['status', '==', 'offered'],
    ['expiresAt', '>=', floorToDay(currentTime)],
  ];
  return createListQuery('openQuotes', 'quotes', { filters, order: [['expiresAt', 'asc']] });
}

export const PASSENGERS_QUERY = createListQuery('passengers', 'passengers', {
  order: [['fullName', 'asc']],
  pageSize: MAX_PASSENGER_COUNT,
});

export function createDocumentsQuery(kind) {
  return createListQuery(`documentList/${kind ?? 'all'}`, 'documents', {
    filters: kind ? [['kind', '==', kind]] : [],
    pageSize: 40,
  });
}

export function createScansQuery(passengerId) {
  return createListQuery(`scans/${passengerId}`, 'documents', { filters: [['passengerId', '==', passengerId]] });
}

export const ACTIVE_CARD_QUERY = {
  key: 'activeCard',
  path: 'jetCards',
  filters: [['status', '==', 'active']],
  pageSize: 1,
};
export const PENDING_CARD_QUERY = {
  key: 'pendingCard',
  path: 'jetCards',
  filters: [['status', 'in', PENDING_CARD_STATUSES]],
  pageSize: 1,
};
export const CARD_USAGE_QUERY = createListQuery('cardUsage', 'cardUsage', { order: [['sequence', 'desc']] });
export const CARD_PLANS_QUERY = createListQuery('cardPlans', 'cardPlans', {
  isRootPath: true,
  filters: [['isAvailable', '==', true]],
  order: [['price.totalCents', 'asc']],
});

export function createEmptyLegsQuery(currentTime) {
  const filters = [
    ['status', '==', 'available'],
    ['departAt', '>=', floorToDay(currentTime)],
  ];
  return createListQuery('emptyLegs', 'emptyLegs', {
    isRootPath: true,
    filters,
    order: [['departAt', 'asc']],
    pageSize: 40,
  });
}

export const AIRCRAFT_QUERY = createListQuery('aircraft', 'aircraft', { order: [['tailNumber', 'asc']] });

/** `path` is "aircraftBookings" or "maintenanceWindows". */
export function createUpcomingEventsQuery(path, aircraftId, currentTime) {
  const filters = [
    ['aircraftId', '==', aircraftId],
    ['end', '>', floorToDay(currentTime)],
  ];
  return createListQuery(`upcoming/${path}/${aircraftId}`, path, { filters, order: [['end', 'asc']], pageSize: 10 });
}

/** The range has a day's margin on each side, so it covers the month in any time zone. */
export function createMonthEventsQuery(path, aircraftId, month) {
  const filters = [
    ['aircraftId', '==', aircraftId],
    ['end', '>', parseAsUtc(`${month}-01`) - DAY_MS],
    ['start', '<', parseAsUtc(`${addLocalMonths(month, 1)}-01`) + DAY_MS],
  ];
  return { key: `calendar/${path}/${aircraftId}/${month}`, path, filters, pageSize: 300 };
}

/** The current revision of each month, newest first. */
export function createStatementsQuery(aircraftId) {
  const filters = [
    ['aircraftId', '==', aircraftId],
    ['isCurrent', '==', true],
  ];
  return createListQuery(`statementList/${aircraftId}`, 'statements', { filters, order: [['month', 'desc']] });
}

export function createLatestStatementQuery(aircraftId) {
  return { ...createStatementsQuery(aircraftId), key: `latestStatement/${aircraftId}`, pageSize: 1 };
}

export function createStatementTrendQuery({ aircraftId, month }) {
  const query = createStatementsQuery(aircraftId);
  return {
    ...query,
    key: `statementTrend/${aircraftId}/${month}`,
    filters: [...query.filters, ['month', '<=', month]],
    pageSize: TREND_MONTH_COUNT,
  };
}

export function createStatementLinesQuery({ id, lineCount }) {
  // A page that is not full marks the end of a list.
  return createListQuery(`statementLines/${id}`, `statements/${id}/lines`, {
    order: [['index', 'asc']],
    pageSize: lineCount + 1,
  });
}

export function createPreferenceSheetsQuery(aircraftId) {
  return createListQuery(`preferences/${aircraftId}`, 'preferenceSheets', {
    filters: [['aircraftId', '==', aircraftId]],
    order: [['version', 'desc']],
    pageSize: 10,
  });
}

export const MESSAGES_QUERY = createListQuery('messages', 'messages', { order: [['sentAt', 'desc']], pageSize: 30 });
export const UNREAD_MESSAGES_QUERY = {
  key: 'unreadMessages',
  path: 'messages',
  filters: [
    ['authorRole', '==', 'staff'],
    ['readAt', '==', null],
  ],
  pageSize: 100,
};
export const NOTIFICATIONS_QUERY = createListQuery('notifications', 'notifications');
