import { randomUUID } from 'node:crypto';

import { invokeAt } from './invokeAt.js';
import { getRelativeDate } from './seedTrip.js';

/** Each row is `[fullName, dob, weightKg, idType, idNumber, daysToExpiry]`. Resolves with the passengers' IDs. */
export async function seedPassengers(account, rows) {
  const passengerIds = [];
  for (const [fullName, dob, weightKg, idType, idNumber, daysToExpiry] of rows) {
    const fields = { fullName, dob, weightKg, idType, idNumber, idExpiry: getRelativeDate(daysToExpiry) };
    const { passengerId } = await invokeAt(Date.now(), 'createPassenger', account, {
      passengerId: randomUUID(),
      fields,
    });
    passengerIds.push(passengerId);
  }
  return passengerIds;
}
