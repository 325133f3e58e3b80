import { buildTailKey } from '@aurelane/domain/aircraft';

import { createRefusal } from '../core/errors.js';

export function requireAircraft(transaction, ownerId, aircraftId) {
  return transaction.requireRecord(transaction.getReference(ownerId, 'aircraft', aircraftId));
}

export function updateAircraft(transaction, aircraft, fields) {
  transaction.updateRecord(transaction.getReference(aircraft.ownerId, 'aircraft', aircraft.id), fields);
}

/** Returns the managed aircraft with `tailNumber`, whoever owns it, or null. */
export async function fetchAircraftByTail(transaction, tailNumber) {
  const query = transaction.firestore.collectionGroup('aircraft').where('tailKey', '==', buildTailKey(tailNumber));
  return (await transaction.fetchRecords(query.limit(1)))[0] ?? null;
}

/** Refuses if a booking or maintenance window overlaps `period`, unless `isCompatible(event)` allows it. */
export async function assertAircraftFree(transaction, aircraft, { start, end }, isCompatible = () => false) {
  const fetchOverlapping = (collectionName) =>
    transaction.fetchRecords(
      transaction
        .getCollection(aircraft.ownerId, collectionName)
        .where('aircraftId', '==', aircraft.id)
        .where('end', '>', new Date(start))
        .where('start', '<', new Date(end)),
    );
  const events = (await Promise.all(['maintenanceWindows', 'aircraftBookings'].map(fetchOverlapping))).flat();
  const conflict = events.find((event) => !isCompatible(event));
  if (conflict) {
    const { kind, startDate, endDate } = conflict;
    throw createRefusal(
      'aircraft-unavailable',
      `Aircraft ${aircraft.id} has a ${kind} event from ${startDate} to ${endDate}`,
      { kind, startDate, endDate },
    );
  }
}
