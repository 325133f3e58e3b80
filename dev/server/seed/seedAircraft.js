import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@aurelane/domain/duration';
import { addLocalMonths, getLocalMonth, parseAsUtc } from '@aurelane/domain/localTime';

import { TEST_ACCOUNTS } from '../environment.js';
import { invokeAt } from './invokeAt.js';
import { getRelativeDate } from './seedTrip.js';

const { staff } = TEST_ACCOUNTS.accounts;

/** Each row is `[day, category, description, vendor, amountCents, isVariable]`. */
const STATEMENT_ROWS = [
  ['15', 'Crew', 'Salaries and benefits', 'Payroll', 4_600_000, false],
  ['21', 'Crew', 'Hotels and meals', 'Crew travel', 275_000, true],
  ['04', 'Fuel', 'Teterboro uplift', 'Teterboro Jet Center', 592_760, true],
  ['07', 'Fuel', 'Palm Beach uplift', 'Palm Beach Jet Center', 711_240, true],
  ['12', 'Fuel', 'Aspen uplift', 'Aspen Jet Center', 1_003_215, true],
  ['16', 'Fuel', 'Van Nuys uplift', 'Van Nuys Jet Center', 1_184_300, true],
  ['22', 'Fuel', 'Dallas uplift', 'Dallas Jet Center', 860_150, true],
  ['27', 'Fuel', 'Nassau uplift', 'Nassau Jet Center', 879_350, true],
  ['09', 'Maintenance', 'Nose wheel tire change', 'Hangar 4 Services', 186_025, true],
  ['28', 'Maintenance', 'Engine programme', 'Hangar 4 Services', 2_974_400, true],
  ['01', 'Hangar', 'Monthly hangarage', 'Teterboro Jet Center', 1_800_000, false],
  ['01', 'Management', 'Monthly management fee', 'Aurelane', 750_000, false],
  ['11', 'Charter revenue', 'Charters, first half of the month', 'Aurelane', -6_016_000, true],
  ['26', 'Charter revenue', 'Charters, second half of the month', 'Aurelane', -3_672_000, true],
];

const PREFERENCES = {
  catering: 'Fresh fruit, sparkling water and espresso. No shellfish.',
  cabinTemperature: { value: 70, unit: 'F' },
  preferredFbos: [{ airportIdent: 'KTEB', name: 'Teterboro Jet Center' }],
  petPolicy: 'ownerOnly',
  notes: '',
};

function buildStatementLines(month, monthIndex) {
  return STATEMENT_ROWS.map(([day, category, description, vendor, amountCents, isVariable], rowIndex) => {
    const variation = isVariable ? 1 + 0.2 * Math.sin(monthIndex * (rowIndex + 2)) : 1;
    return { date: `${month}-${day}`, category, description, vendor, amountCents: Math.round(amountCents * variation) };
  });
}

/** Adds an aircraft with a maintenance window and two preference sheets. Resolves with its ID. */
export async function seedAircraft(owner, aircraftFields) {
  const { userId } = owner;
  const aircraftId = randomUUID();
  await invokeAt(Date.now(), 'saveAircraft', staff, { userId, aircraftId, homeIdent: 'KTEB', ...aircraftFields });
  await invokeAt(Date.now(), 'saveMaintenanceWindow', staff, {
    userId,
    aircraftId,
    windowId: randomUUID(),
    startLocalTime: `${getRelativeDate(16)}T08:00`,
    endLocalTime: `${getRelativeDate(19)}T18:00`,
    description: '12-month inspection',
  });
  for (const [ageDays, notes] of [
    [200, ''],
    [68, 'A bed and a water bowl for Juno, our retriever.'],
  ]) {
    await invokeAt(Date.now() - ageDays * DAY_MS, 'savePreferenceSheet', owner, {
      sheetId: randomUUID(),
      aircraftId,
      fields: { ...PREFERENCES, notes },
    });
  }
  return aircraftId;
}

export async function seedStatements({ userId }, aircraftId, monthCount) {
  for (let monthIndex = monthCount - 1; monthIndex >= 0; monthIndex -= 1) {
    const month = addLocalMonths(getLocalMonth(getRelativeDate(0)), -1 - monthIndex);
    const postedAt = Math.min(Date.now(), parseAsUtc(`${addLocalMonths(month, 1)}-06T15:00`));
    await invokeAt(postedAt, 'postStatement', staff, {
      userId,
      aircraftId,
      statementId: randomUUID(),
      month,
      currency: 'USD',
      lines: buildStatementLines(month, monthIndex),
    });
  }
}
