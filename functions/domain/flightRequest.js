import { z } from 'zod';

import { getAirport } from './airports.js';
import { HOUR_MS } from './duration.js';
import { idSchema, localTimeSchema, textSchema } from './fieldSchemas.js';
import { MAX_LEG_COUNT } from './limits.js';
import { convertLocalTimeToInstant, isExistingLocalTime } from './localTime.js';
import { checkManifest, manifestSchema } from './manifest.js';

const MIN_DEPARTURE_NOTICE_MS = 2 * HOUR_MS;

export function isDepartureTooSoon(departAt, currentTime) {
  return departAt - currentTime < MIN_DEPARTURE_NOTICE_MS;
}

/** Returns the instant of a leg as it was entered, or null if its origin or local time is missing or nonexistent. */
export function getDepartureInstant({ fromIdent, departLocalTime }) {
  const timeZone = getAirport(fromIdent)?.timeZone;
  const isValid =
    timeZone && localTimeSchema.safeParse(departLocalTime).success && isExistingLocalTime(departLocalTime, timeZone);
  return isValid ? convertLocalTimeToInstant(departLocalTime, timeZone) : null;
}

export function createAirportIdentSchema(message) {
  return z.string(message).refine((ident) => getAirport(ident) !== null, { error: message, abort: true });
}

export const legInputSchema = z
  .object({
    fromIdent: createAirportIdentSchema('Choose where you are flying from.'),
    toIdent: createAirportIdentSchema('Choose where you are flying to.'),
    departLocalTime: localTimeSchema,
  })
  .refine((leg) => leg.fromIdent !== leg.toIdent, {
    path: ['toIdent'],
    error: 'Choose a different airport from the one you leave.',
  })
  .refine((leg) => getDepartureInstant(leg) !== null, {
    path: ['departLocalTime'],
    error: 'The clocks go forward that night and skip this time. Choose an earlier or later one.',
  });

function addDepartureIssue(context, legIndex, reason, message) {
  context.addIssue({ code: 'custom', path: ['legs', legIndex, 'departLocalTime'], params: { reason }, message });
}

function checkLegOrder({ legs }, context) {
  const instants = legs.map(getDepartureInstant);
  instants.forEach((departAt, legIndex) => {
    if (legIndex > 0 && departAt !== null && departAt <= instants[legIndex - 1]) {
      addDepartureIssue(context, legIndex, 'legs-out-of-order', 'This flight must leave after the one before it.');
    }
  });
}

/** The rules that do not depend on the current time. */
export const flightRequestSchema = manifestSchema
  .extend({
    requestId: idSchema,
    legs: z
      .array(z.unknown())
      .min(1, 'Add a flight.')
      .max(MAX_LEG_COUNT, { error: `A request has at most ${MAX_LEG_COUNT} flights.`, abort: true })
      .pipe(z.array(legInputSchema)),
    notes: textSchema.default(''),
    emptyLegId: idSchema.nullable().default(null),
    aircraftId: idSchema.nullable().default(null),
  })
  .refine(({ emptyLegId, aircraftId }) => emptyLegId === null || aircraftId === null, {
    path: ['aircraftId'],
    error: 'An empty leg has its own aircraft.',
  })
  .superRefine(checkManifest)
  .superRefine(checkLegOrder);

/** Every rule for a request that is submitted at `currentTime`. The form and the server both use it. */
export function createSubmissionSchema(currentTime) {
  return flightRequestSchema.superRefine(({ legs }, context) => {
    legs.map(getDepartureInstant).forEach((departAt, legIndex) => {
      if (departAt !== null && isDepartureTooSoon(departAt, currentTime)) {
        addDepartureIssue(context, legIndex, 'departure-too-soon', 'Choose a time at least 2 hours from now.');
      }
    });
  });
}

export const requestReferenceSchema = z.object({ requestId: idSchema });

export const requestPassengersSchema = manifestSchema.extend({ requestId: idSchema }).superRefine(checkManifest);

export const requestDeclineSchema = z.object({
  userId: idSchema,
  requestId: idSchema,
  reason: textSchema.min(1, 'Tell the client why.'),
});
