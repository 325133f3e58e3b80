import { z } from 'zod';

import { emailSchema, idSchema, nameSchema, phoneSchema } from './fieldSchemas.js';
import { ALL_ROLES, CUSTOMER_ROLES, hasAnyRole } from './roles.js';
import { listSearchWords } from './text.js';

const rolesSchema = z
  .array(z.enum(ALL_ROLES))
  .min(1, 'Choose at least one role.')
  .max(ALL_ROLES.length)
  .transform((roles) => ALL_ROLES.filter((role) => roles.includes(role)));

const conciergeSchema = z.object({
  displayName: nameSchema.min(1, 'Enter the concierge’s name.'),
  phone: phoneSchema,
});

export function isConciergeMissing({ roles, concierge }) {
  return hasAnyRole(roles, CUSTOMER_ROLES) && !concierge;
}

export const newAccountSchema = z
  .object({
    userId: idSchema,
    email: emailSchema,
    name: nameSchema.min(1, 'Enter a name.'),
    roles: rolesSchema,
    concierge: conciergeSchema.nullish(),
  })
  .refine((account) => !isConciergeMissing(account), { path: ['concierge'], error: 'Assign a concierge.' });

export const userReferenceSchema = z.object({ userId: idSchema });

export const accountUpdateSchema = userReferenceSchema.extend({
  roles: rolesSchema.nullish(),
  concierge: conciergeSchema.nullish(),
  status: z.enum(['active', 'disabled']).nullish(),
});

/** Returns every prefix of the account's name words and email, because Firestore has no text search. */
export function listAccountSearchTerms({ name, email }) {
  const prefixes = listSearchWords(`${name} ${email}`).flatMap((word) => {
    const characters = Array.from(word);
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return [...new Set(prefixes)];
}
