import {
  convertFromKg,
  convertToKg,
  createBirthDateSchema,
  idNumberSchema,
  passengerFieldsSchema,
  weightKgSchema,
} from '@aurelane/domain/passenger';
import { z } from 'zod';

/** Accepts a decimal comma, which is what many phones' keypads offer. */
function parseWeightKg({ text, unit }) {
  return /^\d+([.,]\d*)?$/.test(text.trim()) ? convertToKg(Number(text.replace(',', '.')), unit) : null;
}

function buildWeight(weightKg, unit) {
  return { text: weightKg ? String(convertFromKg(weightKg, unit)) : '', unit };
}

/** A saved weight is converted to the new unit. A typed one is kept, because the user is correcting its unit. */
export function changeWeightUnit(weight, unit, savedWeightKg) {
  return savedWeightKg && parseWeightKg(weight) === savedWeightKg
    ? buildWeight(savedWeightKg, unit)
    : { ...weight, unit };
}

export function buildFormValues(passenger, weightUnit) {
  const { fullName = '', dob = '', weightKg, idType = 'passport', idExpiry = '' } = passenger ?? {};
  return { fullName, dob, weight: buildWeight(weightKg, weightUnit), idType, idNumber: '', idExpiry };
}

/** Parses form values into passenger fields. For a saved `passenger`, an empty `idNumber` keeps the stored one. */
export function createFormSchema(passenger, today) {
  return passengerFieldsSchema
    .omit({ weightKg: true })
    .extend({
      dob: createBirthDateSchema(today),
      weight: z.preprocess(parseWeightKg, weightKgSchema),
      idNumber: passenger
        ? z.preprocess((text) => text.trim() || undefined, idNumberSchema.optional())
        : idNumberSchema,
    })
    .refine(({ idType, idNumber }) => !passenger || idType === passenger.idType || Boolean(idNumber), {
      path: ['idNumber'],
      error: 'Enter the number of the new ID.',
    })
    .transform(({ weight, ...fields }) => ({ ...fields, weightKg: weight }));
}

export function pickChangedFields(passenger, fields) {
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== passenger[name]));
}
