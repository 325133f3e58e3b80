// Keeps a managed aircraft's calendar and hours in step with the flights on its tail number.
import { addFlownLegs } from '@aurelane/domain/aircraft';
import { buildEventPeriod } from '@aurelane/domain/aircraftSchedule';
import { formatRoute } from '@aurelane/domain/legFormat';

import { assertAircraftFree, fetchAircraftByTail, requireAircraft, updateAircraft } from './aircraftRecords.js';
import { calculateSha256 } from '../core/hash.js';

// The owner reads bookings, so a charter's booking refers to its flight only by this hash.
function buildFlightKey({ userId, id }) {
  return calculateSha256(`booking:${userId}:${id}`);
}

function fetchFlightBookings(transaction, flight) {
  return transaction.fetchRecords(
    transaction.firestore.collectionGroup('aircraftBookings').where('flightKey', '==', buildFlightKey(flight)),
  );
}

export async function bookAircraft(transaction, flight) {
  const aircraft = await fetchAircraftByTail(transaction, flight.tailNumber);
  if (!aircraft) {
    return;
  }
  const { id: aircraftId, ownerId } = aircraft;
  const flightKey = buildFlightKey(flight);
  const isOwnerFlight = flight.userId === ownerId;
  const isCompatible = (event) => event.flightKey === flightKey || (isOwnerFlight && event.kind === 'block');

  for (const [legIndex, leg] of flight.legs.entries()) {
    const period = buildEventPeriod(leg.departAt, leg.arriveAt, aircraft.timeZone);
    await assertAircraftFree(transaction, aircraft, period, isCompatible);
    const details = isOwnerFlight
      ? { kind: 'owner', flightId: flight.id, description: formatRoute([leg]) }
      : { kind: 'charter' };
    const reference = transaction.getReference(ownerId, 'aircraftBookings', `${flightKey}-${legIndex}`);
    transaction.setRecord(reference, { ...period, ...details, aircraftId, ownerId, flightKey });
  }
}

export async function releaseAircraft(transaction, flight) {
  for (const booking of await fetchFlightBookings(transaction, flight)) {
    transaction.deleteRecord(transaction.getReference(booking.ownerId, 'aircraftBookings', booking.id));
  }
}

/** `flight.legs` must have their `actualMinutes`. */
export async function addAircraftHours(transaction, flight) {
  const [booking] = await fetchFlightBookings(transaction, flight);
  if (booking) {
    const aircraft = await requireAircraft(transaction, booking.ownerId, booking.aircraftId);
    updateAircraft(transaction, aircraft, addFlownLegs(aircraft, flight.legs, booking.kind));
  }
}
