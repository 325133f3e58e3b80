import { z } from 'zod';

import { amountCentsSchema, currencySchema, idSchema, nameSchema, textSchema } from './fieldSchemas.js';
import { formatHours, roundHours } from './hours.js';
import { formatPrice } from './money.js';
import { formatNumber } from './text.js';

export const cardPlanSchema = z.object({
  planId: idSchema,
  name: nameSchema.min(1, 'Enter a name.'),
  description: nameSchema.default(''),
  hours: z.number('Enter the hours.').min(1).max(1000).transform(roundHours),
  hourlyRateCents: amountCentsSchema.min(1, 'Enter the hourly rate.').max(100_000_000, 'That rate is too large.'),
  currency: currencySchema,
  taxLabel: nameSchema.min(1, 'Name the tax.'),
  taxRateBasisPoints: z.int('Enter the tax rate.').min(0).max(10_000),
  validityMonths: z.int('Enter the months.').min(1).max(120),
  taxiMinutes: z.int('Enter the minutes.').min(0).max(60),
  dailyMinimumMinutes: z.int('Enter the minutes.').min(0).max(600),
  additionalTerms: textSchema.default(''),
  isAvailable: z.boolean().default(true),
});

/** Returns a plan's price: `{ currency, totalCents, lines: [{ description, amountCents }] }`. */
export function calculatePlanPrice({ hours, hourlyRateCents, currency, taxLabel, taxRateBasisPoints }) {
  const subtotalCents = Math.round((Math.round(hours * 100) * hourlyRateCents) / 100);
  const taxCents = Math.round((subtotalCents * taxRateBasisPoints) / 10_000);
  const lines = [
    { description: `${formatHours(hours)} at ${formatPrice(hourlyRateCents, currency)}`, amountCents: subtotalCents },
    { description: `${taxLabel}, ${formatNumber(taxRateBasisPoints / 100)}%`, amountCents: taxCents },
  ];
  return { currency, totalCents: subtotalCents + taxCents, lines: lines.filter((line) => line.amountCents > 0) };
}
