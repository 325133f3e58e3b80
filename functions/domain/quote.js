import { z } from 'zod';

import { amountCentsSchema, currencySchema, idSchema, instantSchema, nameSchema } from './fieldSchemas.js';
import { legMinutesSchema } from './flight.js';
import { roundHours } from './hours.js';

export const newQuoteSchema = z.object({
  userId: idSchema,
  requestId: idSchema,
  quoteId: idSchema,
  aircraftType: nameSchema.min(1, 'Enter the aircraft type.'),
  aircraftCategory: nameSchema.default(''),
  seats: z.int('Enter the number of seats.').min(1).max(99),
  amenities: z.array(nameSchema.min(1)).max(8).default([]),
  priceCents: amountCentsSchema,
  currency: currencySchema,
  cardHours: z.number().min(0.01).max(1000).transform(roundHours).nullable().default(null),
  flightMinutes: legMinutesSchema,
  expiresAt: instantSchema,
});

export const quoteReferenceSchema = z.object({ quoteId: idSchema });

export const quoteWithdrawalSchema = quoteReferenceSchema.extend({ userId: idSchema });

/** Expiry is derived: the stored status stays "offered" after `expiresAt`. */
export function getQuoteStatus(quote, currentTime) {
  return quote.status === 'offered' && quote.expiresAt <= currentTime ? 'expired' : quote.status;
}

/** Returns the latest `expiresAt` among the quotes that nobody has closed, or null. */
export function getLatestQuoteExpiry(quotes) {
  const expiryTimes = quotes.filter((quote) => quote.status === 'offered').map((quote) => quote.expiresAt);
  return expiryTimes.length > 0 ? Math.max(...expiryTimes) : null;
}

const STATUS_ORDER = ['accepted', 'offered', 'expired', 'declined'];

/** Returns `quotes` with the accepted one first, then the open ones, each group by ascending price. */
export function sortQuotes(quotes, currentTime) {
  const getStatusIndex = (quote) => STATUS_ORDER.indexOf(getQuoteStatus(quote, currentTime));
  return [...quotes].sort(
    (first, second) => getStatusIndex(first) - getStatusIndex(second) || first.priceCents - second.priceCents,
  );
}
