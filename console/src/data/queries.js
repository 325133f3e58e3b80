// Every Firestore query of the console. `buildPageQuery` and `useRecords` add the limit.
import { buildTailKey } from '@aurelane/domain/aircraft';
import { collection, collectionGroup, documentId, limit, orderBy, query, startAfter, where } from 'firebase/firestore';

export const PAGE_SIZE = 25;

/** Reads one document more than a page, which shows whether a next page exists. */
export function buildPageQuery(listQuery, cursor) {
  return query(listQuery, ...(cursor ? [startAfter(cursor)] : []), limit(PAGE_SIZE + 1));
}

function queryCollection(path, ...constraints) {
  return (firestore) => query(collection(firestore, path), ...constraints);
}

function queryGroup(collectionName, ...constraints) {
  return (firestore) => query(collectionGroup(firestore, collectionName), ...constraints);
}

// Each of these returns a function from a Firestore instance to a query.

export const queryRequestQueue = () =>
  queryGroup('flightRequests', where('needsStaffAction', '==', true), orderBy('departAt'));

export const queryRequestsWithClient = (currentTime) =>
  queryGroup(
    'flightRequests',
    where('needsStaffAction', '==', false),
    where('status', '==', 'quoted'),
    where('departAt', '>', new Date(currentTime)),
    orderBy('departAt'),
  );

export const queryAllRequests = () => queryGroup('flightRequests', orderBy('createdAt', 'desc'));

export const queryAccountRequests = (userId) =>
  queryCollection(`users/${userId}/flightRequests`, orderBy('departAt', 'desc'));

export const queryQuotes = ({ userId, id }) =>
  queryCollection(`users/${userId}/quotes`, where('requestId', '==', id), orderBy('createdAt', 'desc'));

export const queryFlights = (status, direction) =>
  queryGroup('flights', where('status', '==', status), orderBy('departAt', direction));

export const queryPassengers = (userId) => queryCollection(`users/${userId}/passengers`, orderBy('fullName'));

export const queryManifest = ({ userId, passengerIds }) =>
  queryCollection(`users/${userId}/passengers`, where(documentId(), 'in', passengerIds));

export const queryScans = ({ userId, id }) =>
  queryCollection(`users/${userId}/documents`, where('passengerId', '==', id));

export const queryThreads = () =>
  queryCollection('threads', orderBy('hasUnread', 'desc'), orderBy('lastMessageAt', 'desc'));

export const queryMessages = (userId) => queryCollection(`users/${userId}/messages`, orderBy('sentAt', 'desc'));

export const queryAccounts = (searchWord) =>
  queryCollection(
    'users',
    ...(searchWord ? [where('searchTerms', 'array-contains', searchWord)] : []),
    orderBy('lowercaseName'),
  );

export const queryDeletionRequests = () =>
  queryCollection('users', where('deletionRequestedAt', '!=', null), orderBy('deletionRequestedAt'));

export const queryActiveCard = (userId) => queryCollection(`users/${userId}/jetCards`, where('status', '==', 'active'));

export const queryCardUsage = (userId) => queryCollection(`users/${userId}/cardUsage`, orderBy('sequence', 'desc'));

export const queryDocuments = (userId) => queryCollection(`users/${userId}/documents`, orderBy('createdAt', 'desc'));

export const queryPendingTransfers = () =>
  queryGroup(
    'payments',
    where('status', '==', 'pending'),
    where('method.type', '==', 'bankTransfer'),
    orderBy('createdAt'),
  );

export const queryCardPlans = () => queryCollection('cardPlans', orderBy('name'));

export const queryAuditEvents = (userId) =>
  queryCollection('auditEvents', ...(userId ? [where('userId', '==', userId)] : []), orderBy('createdAt', 'desc'));

export const queryListedEmptyLegs = (currentTime) =>
  queryCollection(
    'emptyLegs',
    where('status', '==', 'available'),
    where('expiresAt', '>', new Date(currentTime)),
    orderBy('expiresAt'),
  );

export const queryAllEmptyLegs = () => queryCollection('emptyLegs', orderBy('createdAt', 'desc'));

export const queryFleet = () => queryGroup('aircraft', orderBy('tailNumber'));

export const queryAircraftByTail = (tailNumber) =>
  queryGroup('aircraft', where('tailKey', '==', buildTailKey(tailNumber)));

export const queryOwnedAircraft = (userId) => queryCollection(`users/${userId}/aircraft`, orderBy('tailNumber'));

function queryAircraftRecords({ ownerId, id }, collectionName, ...constraints) {
  return queryCollection(`users/${ownerId}/${collectionName}`, where('aircraftId', '==', id), ...constraints);
}

export const queryMaintenanceWindows = (aircraft) =>
  queryAircraftRecords(aircraft, 'maintenanceWindows', orderBy('start', 'desc'));

export const queryUpcomingBookings = (aircraft, currentTime) =>
  queryAircraftRecords(aircraft, 'aircraftBookings', where('end', '>', new Date(currentTime)), orderBy('end'));

export const queryStatements = (aircraft) =>
  queryAircraftRecords(aircraft, 'statements', where('isCurrent', '==', true), orderBy('month', 'desc'));

export const queryPreferenceSheets = (aircraft) =>
  queryAircraftRecords(aircraft, 'preferenceSheets', orderBy('version', 'desc'));
