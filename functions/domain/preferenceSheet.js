import { z } from 'zod';

import { idSchema, nameSchema, textSchema } from './fieldSchemas.js';
import { createAirportIdentSchema } from './flightRequest.js';

export const MAX_PREFERRED_FBO_COUNT = 30;
export const CABIN_TEMPERATURE_RANGES = { C: { min: 16, max: 28 }, F: { min: 61, max: 82 } };
export const PET_POLICY_LABELS = { welcome: 'Pets welcome', ownerOnly: 'Only my pets', none: 'No pets' };

export const DEFAULT_PREFERENCE_FIELDS = {
  catering: '',
  cabinTemperature: { value: 21, unit: 'C' },
  preferredFbos: [],
  petPolicy: 'ownerOnly',
  notes: '',
};

const cabinTemperatureSchema = z
  .object({ value: z.int(), unit: z.enum(['C', 'F']) })
  .refine(
    ({ value, unit }) => value >= CABIN_TEMPERATURE_RANGES[unit].min && value <= CABIN_TEMPERATURE_RANGES[unit].max,
    'Choose 16 to 28 °C (61 to 82 °F).',
  );

export const preferenceFieldsSchema = z.object({
  catering: textSchema,
  cabinTemperature: cabinTemperatureSchema,
  preferredFbos: z
    .array(
      z.object({
        airportIdent: createAirportIdentSchema('Choose an airport.'),
        name: nameSchema.min(1, 'Name the FBO, or remove this airport.'),
      }),
    )
    .max(MAX_PREFERRED_FBO_COUNT),
  petPolicy: z.enum(Object.keys(PET_POLICY_LABELS)),
  notes: textSchema,
});

export const preferenceSheetSchema = z.object({
  sheetId: idSchema,
  aircraftId: idSchema,
  fields: preferenceFieldsSchema,
});

export function convertTemperature(temperature, unit) {
  if (temperature.unit === unit) {
    return temperature;
  }
  return { unit, value: Math.round(unit === 'F' ? temperature.value * 1.8 + 32 : (temperature.value - 32) / 1.8) };
}

export function formatTemperature({ value, unit }) {
  return `${value} °${unit}`;
}
