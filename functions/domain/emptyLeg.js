import { z } from 'zod';

import { amountCentsSchema, currencySchema, idSchema, instantSchema, nameSchema } from './fieldSchemas.js';
import { flightMinutesSchema, seatsSchema } from './flight.js';
import { legInputSchema } from './flightRequest.js';

/** By OurAirports continent code. */
export const REGION_LABELS = {
  NA: 'North America',
  EU: 'Europe',
  AS: 'Middle East and Asia',
  SA: 'South America',
  AF: 'Africa',
  OC: 'Oceania',
  AN: 'Antarctica',
};

export const emptyLegReferenceSchema = z.object({ emptyLegId: idSchema });

export const newEmptyLegSchema = emptyLegReferenceSchema.extend({
  leg: legInputSchema,
  flightMinutes: flightMinutesSchema,
  aircraftType: nameSchema.min(1, 'Enter the aircraft type.'),
  seats: seatsSchema,
  priceCents: amountCentsSchema,
  currency: currencySchema,
  expiresAt: instantSchema,
});

export function isEmptyLegAvailable(emptyLeg, currentTime) {
  return emptyLeg.status === 'available' && emptyLeg.expiresAt > currentTime;
}
