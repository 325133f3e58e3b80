import { z } from 'zod';

import { idSchema, tailNumberSchema, textSchema } from './fieldSchemas.js';
import { MAX_LEG_COUNT } from './limits.js';

const MAX_LEG_MINUTES = 24 * 60;

/** One duration for each leg, in leg order. */
export const legMinutesSchema = z
  .array(z.int('Enter the minutes.').min(1, 'Enter the minutes.').max(MAX_LEG_MINUTES, 'A leg lasts at most 24 hours.'))
  .min(1)
  .max(MAX_LEG_COUNT);

export const flightConfirmationSchema = z.object({
  userId: idSchema,
  requestId: idSchema,
  tailNumber: tailNumberSchema,
});

export const flightCompletionSchema = z.object({
  userId: idSchema,
  flightId: idSchema,
  actualMinutes: legMinutesSchema,
});

export const flightCancellationSchema = z.object({
  userId: idSchema,
  flightId: idSchema,
  reason: textSchema.min(1, 'Tell the client why.'),
});

/** Returns `{ flight, leg }` for the earliest confirmed leg that has not landed by `currentTime`, or null. */
export function findNextLeg(flights, currentTime) {
  const remainingLegs = flights
    .filter((flight) => flight.status === 'confirmed')
    .flatMap((flight) => flight.legs.map((leg) => ({ flight, leg })))
    .filter(({ leg }) => leg.arriveAt > currentTime)
    .sort((first, second) => first.leg.departAt - second.leg.departAt);
  return remainingLegs[0] ?? null;
}
