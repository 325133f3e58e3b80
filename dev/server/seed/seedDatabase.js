import { TEST_ACCOUNTS } from '../environment.js';
import { seedAccount } from './seedAccount.js';
import { buildLegInput, seedTrip } from './seedTrip.js';

const { accounts } = TEST_ACCOUNTS;

async function seedTrips(account, trips) {
  for (const trip of trips) {
    await seedTrip(account, trip);
  }
}

export async function seedDatabase() {
  await Promise.all(Object.values(accounts).map(seedAccount));
  await Promise.all([
    seedTrips(accounts.allRoles, [
      { stage: 'completed', legs: [buildLegInput('KTEB', 'KPBI', -20)] },
      { stage: 'confirmed', legs: [buildLegInput('KTEB', 'KASE', 6)], paxCount: 3, ageHours: 50 },
    ]),
    seedTrips(accounts.client, [
      { stage: 'completed', legs: [buildLegInput('KVNY', 'KLAS', -40), buildLegInput('KLAS', 'KVNY', -38, '16:00')] },
      { stage: 'cancelled', legs: [buildLegInput('KVNY', 'KSUN', -12)] },
      { stage: 'declined', legs: [buildLegInput('KOPF', 'TFFJ', 40)], ageHours: 120 },
      { stage: 'confirmed', legs: [buildLegInput('KTEB', 'EGGW', 9, '19:00')], ageHours: 70 },
      { stage: 'quoted', legs: [buildLegInput('KVNY', 'KJAC', 30)], ageHours: 30 },
      { stage: 'accepted', legs: [buildLegInput('KVNY', 'MMSD', 21, '10:15')], ageHours: 5 },
      { stage: 'quoted', legs: [buildLegInput('KTEB', 'KASE', 14)], paxCount: 3 },
      { stage: 'submitted', legs: [buildLegInput('EGGW', 'LSGG', 12), buildLegInput('LSGG', 'KTEB', 13)], ageHours: 1 },
    ]),
  ]);
}
