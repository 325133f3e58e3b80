import { formatRoute } from '@aurelane/domain/legFormat';
import { OPEN_REQUEST_STATUSES } from '@aurelane/domain/requestStatus';

import { getSecretReference } from './passengerSecrets.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
import { deleteDocument } from '../documents/documentRecords.js';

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

export async function deletePassenger({ firestore, getCurrentTime, mediaStore }, { userId }, { passengerId }) {
  await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(userId, 'passengers', passengerId);
    const passenger = await transaction.fetchRecord(reference);
    if (!passenger) {
      return;
    }
    const trip = await findOpenTrip(transaction, userId, passengerId, getCurrentTime());
    if (trip) {
      throw createRefusal('passenger-on-trip', `Passenger ${passengerId} is on trip ${trip.id}`, {
        route: formatRoute(trip.legs),
        departLocalTime: trip.legs[0].departLocalTime,
      });
    }
    transaction.deleteRecord(reference);
    transaction.deleteRecord(getSecretReference(firestore, userId, passengerId));
    await Promise.all(
      passenger.scans.map(({ documentId }) => deleteDocument(transaction, mediaStore, userId, documentId)),
    );
  });
}
