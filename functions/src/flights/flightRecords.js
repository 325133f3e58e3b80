import { createRefusal } from '../core/errors.js';

export function requireFlight(transaction, userId, flightId) {
  return transaction.requireRecord(transaction.getReference(userId, 'flights', flightId));
}

export function updateFlightRecord(transaction, flight, fields) {
  transaction.updateRecord(transaction.getReference(flight.userId, 'flights', flight.id), fields);
}

export function assertFlightConfirmed(flight) {
  if (flight.status !== 'confirmed') {
    throw createRefusal('flight-closed', `Flight ${flight.id} must have status confirmed, has ${flight.status}`);
  }
}
