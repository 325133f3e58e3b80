import { z } from 'zod';

import { idSchema, localDateSchema, nameSchema } from './fieldSchemas.js';
import { countDaysBetween } from './localTime.js';

const MIN_WEIGHT_KG = 20;
const MAX_WEIGHT_KG = 250;
const POUNDS_PER_KG = 2.20462262;
const EXPIRY_WARNING_DAY_COUNT = 90;

export const ID_TYPE_LABELS = { passport: 'Passport', licence: 'Licence' };

export const idNumberSchema = z
  .string()
  .max(64, 'That number is too long.')
  .transform((text) => text.replace(/[\s.-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[\p{L}\d*/]{5,32}$/u, 'Enter the number on the ID: at least 5 letters and digits.'));

export const weightKgSchema = z
  .int('Enter a weight.')
  .min(
    MIN_WEIGHT_KG,
    'The minimum is 20 kg (44 lb). Count a lighter child in your request, and mention them in the notes.',
  )
  .max(MAX_WEIGHT_KG, 'The maximum is 250 kg (551 lb).');

export const passengerFieldsSchema = z.object({
  fullName: nameSchema.min(1, 'Enter the name as it appears on the ID.'),
  dob: localDateSchema,
  weightKg: weightKgSchema,
  idType: z.enum(Object.keys(ID_TYPE_LABELS)),
  idNumber: idNumberSchema,
  idExpiry: localDateSchema,
});

export function createBirthDateSchema(today) {
  return localDateSchema.refine((dob) => dob < today, 'The date of birth must be in the past.');
}

export const passengerReferenceSchema = z.object({ passengerId: idSchema });
export const newPassengerSchema = passengerReferenceSchema.extend({ fields: passengerFieldsSchema });
export const passengerUpdateSchema = passengerReferenceSchema.extend({ fields: passengerFieldsSchema.partial() });
export const passengerRevealSchema = passengerReferenceSchema.extend({ userId: idSchema });

/** Replaces `idNumber`, if `fields` has one, with the part that phones may hold. */
export function maskPassengerFields({ idNumber, ...fields }) {
  return idNumber ? { ...fields, idNumberLast4: idNumber.slice(-4) } : fields;
}

/** A scan covers the ID that it was made of, and not one of another type or a renewal with a later expiry. */
export function hasCurrentScan({ scans, idType, idExpiry }) {
  return scans.some((scan) => scan.idType === idType && scan.idExpiry === idExpiry);
}

/** Returns the passenger's `scans` with one of their current ID added. */
export function appendScan({ scans, idType, idExpiry }, documentId) {
  return [...scans, { documentId, idType, idExpiry }];
}

export function formatMaskedId({ idType, idNumberLast4 }) {
  return `${ID_TYPE_LABELS[idType]} •••• ${idNumberLast4}`;
}

/** `unit` is "kg" or "lb". */
export function convertToKg(weight, unit) {
  return Math.round(unit === 'lb' ? weight / POUNDS_PER_KG : weight);
}

export function convertFromKg(weightKg, unit) {
  return Math.round(unit === 'lb' ? weightKg * POUNDS_PER_KG : weightKg);
}

/** Returns "expired", "expiring" or "valid". An ID is valid through its expiry date. */
export function getIdStatus({ idExpiry }, today) {
  if (idExpiry < today) {
    return 'expired';
  }
  return countDaysBetween(today, idExpiry) <= EXPIRY_WARNING_DAY_COUNT ? 'expiring' : 'valid';
}
