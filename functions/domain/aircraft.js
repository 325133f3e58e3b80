import { z } from 'zod';

import { idSchema, localDateSchema, localTimeSchema, nameSchema, tailNumberSchema } from './fieldSchemas.js';
import { createAirportIdentSchema } from './flightRequest.js';
import { addHours, roundHours } from './hours.js';
import { convertInstantToLocalDate, countDaysBetween, getLocalMonth } from './localTime.js';

export const MAX_BLOCK_DAY_COUNT = 90;
const NO_HOURS = { ownerHours: 0, charterHours: 0 };

export const aircraftSchema = z.object({
  userId: idSchema,
  aircraftId: idSchema,
  tailNumber: tailNumberSchema,
  type: nameSchema.min(1, 'Enter the aircraft type.'),
  homeIdent: createAirportIdentSchema('Choose the home airport.'),
  openingHours: z.number('Enter the hours.').min(0).max(200_000).transform(roundHours),
});

export const maintenanceReferenceSchema = z.object({ userId: idSchema, windowId: idSchema });

/** Both times are local to the aircraft's home airport. */
export const maintenanceWindowSchema = maintenanceReferenceSchema
  .extend({
    aircraftId: idSchema,
    startLocalTime: localTimeSchema,
    endLocalTime: localTimeSchema,
    description: nameSchema.min(1, 'Describe the work.'),
  })
  .refine((window) => window.endLocalTime > window.startLocalTime, {
    path: ['endLocalTime'],
    error: 'The end must be after the start.',
  });

export const blockReferenceSchema = z.object({ bookingId: idSchema });

export const dateBlockSchema = blockReferenceSchema
  .extend({ aircraftId: idSchema, startDate: localDateSchema, endDate: localDateSchema })
  .refine((block) => block.endDate >= block.startDate, {
    path: ['endDate'],
    error: 'The last day cannot be before the first.',
  })
  .refine((block) => countDaysBetween(block.startDate, block.endDate) < MAX_BLOCK_DAY_COUNT, {
    path: ['endDate'],
    error: `Block at most ${MAX_BLOCK_DAY_COUNT} days at a time.`,
  });

/** "G-ABCD" and "GABCD" are one registration. */
export function buildTailKey(tailNumber) {
  return tailNumber.replaceAll('-', '');
}

/** Returns `{ monthHours, ownerHours, charterHours }`. A month with no flights is zero, so no job resets it. */
export function getMonthHours(aircraft, month) {
  const hours = aircraft.hoursByMonth[month] ?? NO_HOURS;
  return { ...hours, monthHours: addHours(hours.ownerHours, hours.charterHours) };
}

export function getCurrentMonthHours(aircraft, currentTime) {
  return getMonthHours(aircraft, getLocalMonth(convertInstantToLocalDate(currentTime, aircraft.timeZone)));
}

/** Returns the hours flown under management, and `totalHours`, which includes the airframe's `openingHours`. */
export function sumAircraftHours({ openingHours, hoursByMonth }) {
  const months = Object.values(hoursByMonth);
  const ownerHours = addHours(...months.map((hours) => hours.ownerHours));
  const charterHours = addHours(...months.map((hours) => hours.charterHours));
  return { ownerHours, charterHours, totalHours: addHours(openingHours, ownerHours, charterHours) };
}

/** Returns the aircraft's hour fields after completed `legs`. `kind` is "owner" or "charter". */
export function addFlownLegs(aircraft, legs, kind) {
  const fieldName = `${kind}Hours`;
  const hoursByMonth = { ...aircraft.hoursByMonth };
  for (const leg of legs) {
    const month = getLocalMonth(convertInstantToLocalDate(leg.departAt, aircraft.timeZone));
    const hours = hoursByMonth[month] ?? NO_HOURS;
    hoursByMonth[month] = { ...hours, [fieldName]: addHours(hours[fieldName], leg.actualMinutes / 60) };
  }
  return { hoursByMonth, ...sumAircraftHours({ ...aircraft, hoursByMonth }) };
}
