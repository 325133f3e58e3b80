import { randomUUID } from 'node:crypto';

import { callAs } from './bookingBuilders';
import { requireNative } from './requireNative';
import { fetchUserRecord } from './server';

export const { seedScan: createScan } = requireNative('./dev/server/seed/sampleFiles.js');

function buildPassengerFields(overrides = {}) {
  return {
    fullName: 'James Whitmore',
    dob: '1971-11-03',
    weightKg: 84,
    idType: 'passport',
    idNumber: 'X548229930',
    idExpiry: '2099-01-01',
    ...overrides,
  };
}

export async function createPassenger(account, overrides) {
  const { passengerId } = await callAs(account, 'createPassenger', {
    passengerId: randomUUID(),
    fields: buildPassengerFields(overrides),
  });
  return fetchUserRecord(account, 'passengers', passengerId);
}
