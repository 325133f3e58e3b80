import { z } from 'zod';

import { idSchema } from './fieldSchemas.js';
import { MAX_PAX_COUNT } from './limits.js';

/** Who is on a request or flight. Names may be missing, so `passengerIds` can be shorter than `paxCount`. */
export const manifestSchema = z.object({
  paxCount: z
    .int('Enter the number of passengers.')
    .min(1, 'Add at least one passenger.')
    .max(MAX_PAX_COUNT, `A trip has at most ${MAX_PAX_COUNT} passengers.`),
  passengerIds: z.array(idSchema).max(MAX_PAX_COUNT).default([]),
});

export function checkManifest({ paxCount, passengerIds }, context) {
  if (passengerIds.length > paxCount) {
    context.addIssue({
      code: 'custom',
      path: ['paxCount'],
      message: 'You have named more passengers than this count.',
    });
  }
  if (new Set(passengerIds).size < passengerIds.length) {
    context.addIssue({ code: 'custom', path: ['paxCount'], message: 'A passenger is named twice.' });
  }
}

export function isSameManifest(first, second) {
  return first.paxCount === second.paxCount && first.passengerIds.join() === second.passengerIds.join();
}
