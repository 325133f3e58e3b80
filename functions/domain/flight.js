import { z } from 'zod';

import { idSchema, localTimeSchema, nameSchema, phoneSchema, tailNumberSchema, textSchema } from './fieldSchemas.js';
import { MAX_LEG_COUNT } from './limits.js';
import { checkManifest, manifestSchema } from './manifest.js';

const MAX_LEG_MINUTES = 24 * 60;
const MAX_CREW_COUNT = 6;

export const CREW_ROLE_LABELS = { captain: 'Captain', firstOfficer: 'First Officer', attendant: 'Cabin Attendant' };

export const seatsSchema = z.int('Enter the number of seats.').min(1).max(99);

const minutesSchema = z.int('Enter the minutes.').max(MAX_LEG_MINUTES, 'A leg lasts at most 24 hours.');

export const flightMinutesSchema = minutesSchema.min(1, 'Enter the minutes.');

/** One duration for each leg, in leg order. */
export const legMinutesSchema = z.array(flightMinutesSchema).min(1).max(MAX_LEG_COUNT);

const fboSchema = z.object({
  name: nameSchema.min(1, 'Enter the FBO’s name.'),
  address: nameSchema.min(1, 'Enter the address.'),
  phone: phoneSchema,
});

const legFbosSchema = z.object({ departureFbo: fboSchema.nullish(), arrivalFbo: fboSchema.nullish() });

const crewSchema = z
  .array(z.object({ role: z.enum(Object.keys(CREW_ROLE_LABELS)), name: nameSchema.min(1, 'Enter a name.') }))
  .max(MAX_CREW_COUNT);

const flightReferenceSchema = z.object({ userId: idSchema, flightId: idSchema });

/** `legs` holds each leg's FBOs, in leg order. FBOs and crew can also be added later. */
export const flightConfirmationSchema = z.object({
  userId: idSchema,
  requestId: idSchema,
  tailNumber: tailNumberSchema,
  crew: crewSchema.default([]),
  legs: z.array(legFbosSchema).max(MAX_LEG_COUNT).default([]),
});

/** A field that is absent or null stays as it is. `legs` is in leg order. */
export const flightUpdateSchema = flightReferenceSchema.extend({
  tailNumber: tailNumberSchema.nullish(),
  aircraftType: nameSchema.min(1, 'Enter the aircraft type.').nullish(),
  seats: seatsSchema.nullish(),
  crew: crewSchema.nullish(),
  legs: z
    .array(
      legFbosSchema.extend({
        departLocalTime: localTimeSchema.nullish(),
        flightMinutes: flightMinutesSchema.nullish(),
      }),
    )
    .max(MAX_LEG_COUNT)
    .default([]),
});

/** `actualMinutes` is in leg order, with 0 for a leg that was not flown. */
export const flightCompletionSchema = flightReferenceSchema
  .extend({ actualMinutes: z.array(minutesSchema.min(0)).max(MAX_LEG_COUNT) })
  .refine(({ actualMinutes }) => actualMinutes.some((minutes) => minutes > 0), {
    path: ['actualMinutes', 0],
    error: 'If no leg was flown, cancel the flight instead.',
  });

export const flightCancellationSchema = flightReferenceSchema.extend({
  reason: textSchema.min(1, 'Tell the client why.'),
});

export const flightPassengersSchema = manifestSchema.extend({ flightId: idSchema }).superRefine(checkManifest);

export function canChangePassengers(flight, currentTime) {
  return flight.status === 'confirmed' && currentTime < flight.departAt;
}

/** `leg` belongs to a completed flight. */
export function isLegFlown(leg) {
  return leg.actualMinutes > 0;
}

export function formatCrewMember({ role, name }) {
  return `${CREW_ROLE_LABELS[role]} ${name}`;
}
