import { randomUUID } from 'node:crypto';

import { createAccount } from './accountBuilders';
import { callAsStaff } from './bookingBuilders';
import { fetchUserRecord } from './server';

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
