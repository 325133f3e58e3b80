import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@aurelane/domain/duration';

import { createAccount } from './accountBuilders';
import { buildLegInput, callAs, callAsStaff } from './bookingBuilders';
import { requireNative } from './requireNative';
import { fetchDocument, fetchUserRecord, fetchUserRecords } from './server';

const { seedCard, STANDARD_PLAN_TERMS } = requireNative('./dev/server/seed/seedMembership.js');

export const {
  createSamplePdf,
  createSampleSignature,
  seedScan: createScan,
} = requireNative('./dev/server/seed/sampleFiles.js');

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

export async function savePlan(overrides = {}) {
  const plan = {
    ...STANDARD_PLAN_TERMS,
    planId: randomUUID(),
    name: 'Super-midsize 50',
    hours: 50,
    hourlyRateCents: 1_150_000,
    ...overrides,
  };
  await callAsStaff('saveCardPlan', plan);
  return plan;
}

/** Buys a card from a plan of its own, which is then withdrawn so that other tests do not list it. */
export async function createCard(account, { status, instant, ...planOverrides } = {}) {
  const plan = await savePlan(planOverrides);
  const card = await seedCard(account, { planId: plan.planId, status, instant });
  await savePlan({ ...plan, isAvailable: false });
  return card;
}

/** Creates a member, with `balanceHours` left on a 50-hour card if that is given. */
export async function createMember({ balanceHours, ...accountOverrides } = {}) {
  const member = await createAccount({ roles: ['client', 'member'], ...accountOverrides });
  if (balanceHours !== undefined) {
    await createCard(member);
  }
  if (balanceHours < 50) {
    await callAsStaff('adjustCardHours', {
      userId: member.userId,
      entryId: randomUUID(),
      hours: balanceHours - 50,
      reason: 'Flown before the app',
    });
  }
  return member;
}

export async function fetchActiveCard(member) {
  return (await fetchUserRecords(member, 'jetCards')).find((card) => card.status === 'active');
}

export async function createEmptyLeg(overrides = {}) {
  const { emptyLegId } = await callAsStaff('publishEmptyLeg', {
    emptyLegId: randomUUID(),
    leg: buildLegInput('KPBI', 'KTEB', 30),
    flightMinutes: 145,
    aircraftType: 'Phenom 300',
    seats: 7,
    priceCents: 890_000,
    currency: 'USD',
    expiresAt: Date.now() + DAY_MS,
    ...overrides,
  });
  return fetchDocument(`emptyLegs/${emptyLegId}`);
}

/** Tail numbers are unique across accounts, so each aircraft gets a random one. */
export async function createAircraft(owner, overrides = {}) {
  const fields = {
    tailNumber: `N${randomUUID().slice(0, 8)}`,
    type: 'Praetor 600',
    homeIdent: 'KTEB',
    openingHours: 1800,
    ...overrides,
  };
  const { aircraftId } = await callAsStaff('saveAircraft', {
    userId: owner.userId,
    aircraftId: randomUUID(),
    ...fields,
  });
  return fetchUserRecord(owner, 'aircraft', aircraftId);
}

export async function createOwnerWithAircraft() {
  const owner = await createAccount({ roles: ['client', 'owner'] });
  return { owner, aircraft: await createAircraft(owner) };
}

export function createMaintenanceWindow(aircraft, startDate, endDate = startDate) {
  const period = { startLocalTime: `${startDate}T06:00`, endLocalTime: `${endDate}T18:00` };
  return callAsStaff('saveMaintenanceWindow', {
    userId: aircraft.ownerId,
    aircraftId: aircraft.id,
    windowId: randomUUID(),
    description: '12-month inspection',
    ...period,
  });
}

/** The default lines total $15,207.67. */
export async function createStatement(aircraft, overrides = {}) {
  const lines = [
    {
      date: '2026-12-15',
      category: 'Crew',
      description: 'Salaries and benefits',
      vendor: 'Payroll',
      amountCents: 4_600_000,
    },
    {
      date: '2026-12-04',
      category: 'Fuel',
      description: 'Zürich, 812 gal',
      vendor: 'Müller Handling',
      amountCents: 592_760,
    },
    { date: '2026-12-05', category: 'Fuel', description: '=SUM(A1)', vendor: '', amountCents: 7 },
    {
      date: '2026-12-22',
      category: 'Charter revenue',
      description: 'Trip 26-0412',
      vendor: 'Aurelane',
      amountCents: -3_672_000,
    },
  ];
  const userId = aircraft.ownerId;
  const { statementId } = await callAsStaff('postStatement', {
    userId,
    aircraftId: aircraft.id,
    statementId: randomUUID(),
    month: '2026-12',
    currency: 'USD',
    lines,
    ...overrides,
  });
  return fetchUserRecord({ userId }, 'statements', statementId);
}

export function sendStaffMessage({ userId }, body, overrides = {}) {
  return callAsStaff('sendStaffMessage', { userId, messageId: randomUUID(), body, ...overrides });
}
