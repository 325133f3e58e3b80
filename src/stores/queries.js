// Every Firestore query of the app. `key` names a query's listener and its cache entry.
import { DAY_MS } from '@aurelane/domain/duration';
import { OPEN_REQUEST_STATUSES } from '@aurelane/domain/requestStatus';

const PAGE_SIZE = 20;

export const PROFILE_KEY = 'profile';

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
