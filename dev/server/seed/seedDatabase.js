import { DAY_MS } from '@aurelane/domain/duration';

import { TEST_ACCOUNTS } from '../environment.js';
import { seedScan } from './sampleFiles.js';
import { seedAccount } from './seedAccount.js';
import { seedAircraft, seedStatements } from './seedAircraft.js';
import { seedCard, seedMemberOffers } from './seedMembership.js';
import { markHistoryRead, seedConversation } from './seedMessages.js';
import { seedPassengers } from './seedPassengers.js';
import { buildLegInput, seedTrip } from './seedTrip.js';

const { accounts } = TEST_ACCOUNTS;

/** Each row is `[fromIdent, toIdent, dayOffset, flightMinutes]`. With taxi time and minimums they use 25 hours. */
const CARD_FLIGHTS = [
  ['KTEB', 'KVNY', -180, 330],
  ['KVNY', 'KTEB', -174, 288],
  ['KTEB', 'KJAC', -120, 240],
  ['KJAC', 'KBED', -113, 186],
  ['KBED', 'KTEB', -58, 38],
  ['KTEB', 'KPBI', -20, 152],
  ['KPBI', 'KTEB', -12, 138],
];

async function seedTrips(account, trips) {
  for (const trip of trips) {
    await seedTrip(account, trip);
  }
}

async function seedMember(account) {
  await seedCard(account, { planId: 'super-midsize-50', instant: Date.now() - 283 * DAY_MS });
  await seedTrips(
    account,
    CARD_FLIGHTS.map(([fromIdent, toIdent, dayOffset, minutes]) => ({
      stage: 'completed',
      legs: [buildLegInput(fromIdent, toIdent, dayOffset)],
      cardFlightMinutes: [minutes],
    })),
  );
}

async function seedOwner(account, aircraftFields, statementCount) {
  const aircraftId = await seedAircraft(account, aircraftFields);
  const buildRoundTrip = (stage, toIdent, dayOffset) => ({
    stage,
    aircraftId,
    legs: [buildLegInput('KTEB', toIdent, dayOffset), buildLegInput(toIdent, 'KTEB', dayOffset + 2, '15:00')],
    ageHours: 96,
  });
  await seedTrips(account, [
    buildRoundTrip('completed', 'KVNY', -31),
    buildRoundTrip('completed', 'MYNN', -4),
    buildRoundTrip('confirmed', 'KAPF', 21),
  ]);
  await seedStatements(account, aircraftId, statementCount);
}

export async function seedAllRolesAccount(account, { tailNumber, statementCount }) {
  const passengerIds = await seedPassengers(account, [
    ['Eleanor Whitmore', '1974-05-12', 61, 'passport', '561904821', 2100],
    ['James Whitmore', '1971-11-03', 84, 'passport', '548229930', 1500],
    ['Sofia Lindqvist', '1996-02-27', 58, 'licence', 'L44710417', 3],
    ['Theo Whitmore', '2012-08-19', 47, 'passport', '590317765', 800],
  ]);
  await Promise.all(
    passengerIds.slice(0, 3).map((passengerId) => seedScan(account, passengerId, Date.now() - 20 * DAY_MS)),
  );
  await seedMember(account);
  await seedOwner(account, { tailNumber, type: 'Praetor 600', openingHours: 1820.4 }, statementCount);
  await seedTrip(account, {
    stage: 'confirmed',
    legs: [buildLegInput('KTEB', 'KASE', 6)],
    paxCount: 3,
    passengerIds: passengerIds.slice(0, 3),
    notes: 'Three sets of skis, and our dog.',
    ageHours: 8,
  });
  await seedConversation(account);
}

async function seedCharterClient(account) {
  const passengerIds = await seedPassengers(account, [
    ['Daniel Okafor', '1983-07-30', 88, 'licence', 'D81207765', 900],
  ]);
  const managedAircraft = { aircraftType: 'Praetor 600', tailNumber: 'N482AL' };
  await seedTrips(account, [
    {
      stage: 'completed',
      legs: [buildLegInput('KTEB', 'KMDW', -7), buildLegInput('KMDW', 'KTEB', -6, '16:00')],
      aircraft: managedAircraft,
    },
    // This one has landed, and waits for staff to complete it.
    { stage: 'confirmed', legs: [buildLegInput('KSFO', 'KVNY', -2)] },
    { stage: 'cancelled', legs: [buildLegInput('KVNY', 'KSUN', -12)] },
    { stage: 'declined', legs: [buildLegInput('KOPF', 'TFFJ', 40)], ageHours: 120 },
    {
      stage: 'confirmed',
      legs: [buildLegInput('KTEB', 'EGGW', 9, '19:00')],
      passengerIds,
      aircraft: managedAircraft,
      ageHours: 70,
    },
    { stage: 'quoted', legs: [buildLegInput('KVNY', 'KJAC', 30)], ageHours: 30 },
    { stage: 'accepted', legs: [buildLegInput('KVNY', 'MMSD', 21, '10:15')], ageHours: 5 },
    { stage: 'quoted', legs: [buildLegInput('KTEB', 'KASE', 14)], paxCount: 3 },
    { stage: 'submitted', legs: [buildLegInput('EGGW', 'LSGG', 12), buildLegInput('LSGG', 'KTEB', 13)], ageHours: 1 },
  ]);
}

export async function seedDatabase() {
  await Promise.all(
    Object.values(accounts)
      .filter((account) => account !== accounts.empty)
      .map(seedAccount),
  );
  await seedMemberOffers();
  await seedAccount(accounts.empty);

  await Promise.all([
    seedAllRolesAccount(accounts.allRoles, { tailNumber: 'N482AL', statementCount: 12 }),
    seedOwner(accounts.owner, { tailNumber: 'N917AL', type: 'Challenger 3500', openingHours: 640 }, 3),
    seedMember(accounts.member),
  ]);
  await seedCharterClient(accounts.client);
  await seedTrip(accounts.member, {
    stage: 'quoted',
    legs: [buildLegInput('KTEB', 'KASE', 10)],
    paxCount: 3,
    ageHours: 4.5,
  });
  await Promise.all(Object.values(accounts).map(markHistoryRead));
}
