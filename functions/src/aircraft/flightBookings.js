// Keeps a managed aircraft's calendar and hours in step with the flights on its tail number.
import { addFlownLegs } from '@aurelane/domain/aircraft';
import { buildLegPeriod } from '@aurelane/domain/aircraftSchedule';
import { isLegFlown } from '@aurelane/domain/flight';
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
    const period = buildLegPeriod(leg, flight.legs[legIndex + 1], aircraft.timeZone);
    await assertAircraftFree(transaction, aircraft, period, isCompatible);
    const details = isOwnerFlight
      ? { kind: 'owner', flightId: flight.id, description: formatRoute([leg]) }
      : { kind: 'charter' };
    const reference = transaction.getReference(ownerId, 'aircraftBookings', `${flightKey}-${legIndex}`);
    transaction.setRecord(reference, { ...period, ...details, aircraftId, ownerId, flightKey, legIndex });
  }
}

function deleteBookings(transaction, bookings) {
  for (const { ownerId, id } of bookings) {
    transaction.deleteRecord(transaction.getReference(ownerId, 'aircraftBookings', id));
  }
}

export async function releaseAircraft(transaction, flight) {
  deleteBookings(transaction, await fetchFlightBookings(transaction, flight));
}

/** Adds a completed flight's hours, and frees the legs that were not flown. `flight.legs` must have `actualMinutes`. */
export async function recordAircraftFlight(transaction, flight) {
  const bookings = await fetchFlightBookings(transaction, flight);
  if (bookings.length === 0) {
    return;
  }

  const [{ ownerId, aircraftId, kind }] = bookings;
  const aircraft = await requireAircraft(transaction, ownerId, aircraftId);
  updateAircraft(transaction, aircraft, addFlownLegs(aircraft, flight.legs, kind));
  const unflownBookings = bookings.filter(({ legIndex }) => !isLegFlown(flight.legs[legIndex]));
  deleteBookings(transaction, unflownBookings);
}
