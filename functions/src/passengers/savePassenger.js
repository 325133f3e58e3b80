import { MAX_PASSENGER_COUNT } from '@aurelane/domain/limits';
import { convertInstantToLocalDate } from '@aurelane/domain/localTime';
import { createBirthDateSchema, maskPassengerFields } from '@aurelane/domain/passenger';

import { saveIdNumber } from './passengerSecrets.js';
import { createRefusal, parseInput } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

function assertBirthDateInPast(dob, currentTime) {
  parseInput(createBirthDateSchema(convertInstantToLocalDate(currentTime, 'UTC')).optional(), dob);
}

export async function createPassenger({ firestore, getCurrentTime, settings }, { userId }, { passengerId, fields }) {
  assertBirthDateInPast(fields.dob, getCurrentTime());
  await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(userId, 'passengers', passengerId);
    const [existingPassenger, passengerCount] = await Promise.all([
      transaction.fetchRecord(reference),
      transaction.countRecords(reference.parent),
    ]);
    if (existingPassenger) {
      return;
    }
    if (passengerCount >= MAX_PASSENGER_COUNT) {
      throw createRefusal('passenger-limit', `User ${userId} already has ${passengerCount} passengers`);
    }
    transaction.setRecord(reference, {
      ...maskPassengerFields(fields),
      userId,
      scans: [],
      createdAt: getCurrentTime(),
    });
    saveIdNumber(transaction, settings, { userId, passengerId, idNumber: fields.idNumber });
  });
  return { passengerId };
}

export async function updatePassenger({ firestore, getCurrentTime, settings }, { userId }, { passengerId, fields }) {
  assertBirthDateInPast(fields.dob, getCurrentTime());
  await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(userId, 'passengers', passengerId);
    const passenger = await transaction.requireRecord(reference);
    transaction.updateRecord(reference, { ...passenger, ...maskPassengerFields(fields) });
    if (fields.idNumber) {
      saveIdNumber(transaction, settings, { userId, passengerId, idNumber: fields.idNumber });
    }
  });
}
