import { formatRoute } from '@aurelane/domain/legFormat';
import { OPEN_REQUEST_STATUSES } from '@aurelane/domain/requestStatus';

import { getSecretReference } from './passengerSecrets.js';
import { createRefusal } from '../core/errors.js';
import { fetchRecords, getUserCollection } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';
import { removeDocument } from '../documents/documentRecords.js';

async function findOpenTrip(transaction, userId, passengerId, currentTime) {
  const fetchTrips = (collectionName, statuses) =>
    transaction.fetchRecords(
      transaction
        .getCollection(userId, collectionName)
        .where('passengerIds', 'array-contains', passengerId)
        .where('status', 'in', statuses),
    );
  const [flights, requests] = await Promise.all([
    fetchTrips('flights', ['confirmed']),
    fetchTrips('flightRequests', OPEN_REQUEST_STATUSES),
  ]);
  return flights.find((flight) => flight.arriveAt > currentTime) ?? requests[0];
}

export async function deletePassenger(dependencies, { userId }, { passengerId }) {
  const { firestore, getCurrentTime } = dependencies;
  await runTransaction(firestore, async (transaction) => {
    const trip = await findOpenTrip(transaction, userId, passengerId, getCurrentTime());
    if (trip) {
      throw createRefusal('passenger-on-trip', `Passenger ${passengerId} is on trip ${trip.id}`, {
        route: formatRoute(trip.legs),
        departLocalTime: trip.legs[0].departLocalTime,
      });
    }
    transaction.deleteRecord(transaction.getReference(userId, 'passengers', passengerId));
    transaction.deleteRecord(getSecretReference(firestore, userId, passengerId));
  });

  const scans = await fetchRecords(
    getUserCollection(firestore, userId, 'documents').where('passengerId', '==', passengerId),
  );
  await Promise.all(scans.map((scan) => removeDocument(dependencies, scan)));
}
