import { createRefusal } from '../core/errors.js';

export async function assertPassengersExist(transaction, userId, passengerIds) {
  const passengers = await Promise.all(
    passengerIds.map((id) => transaction.fetchRecord(transaction.getReference(userId, 'passengers', id))),
  );
  if (passengers.includes(null)) {
    throw createRefusal('passenger-not-found', `Passenger ${passengerIds[passengers.indexOf(null)]} does not exist`);
  }
}
