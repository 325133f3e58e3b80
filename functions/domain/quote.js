import { z } from 'zod';

import { amountCentsSchema, currencySchema, idSchema, instantSchema, nameSchema } from './fieldSchemas.js';
import { legMinutesSchema, seatsSchema } from './flight.js';
import { flightRequestSchema } from './flightRequest.js';
import { roundHours } from './hours.js';
import { formatPrice } from './money.js';

/** `priceCents` is null only for a flight on the client's own aircraft. */
const quoteTermsSchema = z.object({
  aircraftType: nameSchema.min(1, 'Enter the aircraft type.'),
  aircraftCategory: nameSchema.default(''),
  seats: seatsSchema,
  amenities: z.array(nameSchema.min(1)).max(8, 'List at most 8 amenities.').default([]),
  priceCents: amountCentsSchema.nullable(),
  currency: currencySchema,
  cardHours: z.number().min(0.01).max(1000).transform(roundHours).nullable().default(null),
  flightMinutes: legMinutesSchema,
});

export const newQuoteSchema = quoteTermsSchema.extend({
  userId: idSchema,
  requestId: idSchema,
  quoteId: idSchema,
  expiresAt: instantSchema,
});

export const staffBookingSchema = z.object({ userId: idSchema, request: flightRequestSchema, quote: quoteTermsSchema });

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

/** Formats the price of a quote or flight. */
export function formatTripPrice({ priceCents, currency }) {
  return priceCents === null ? 'Billed on your statement' : formatPrice(priceCents, currency);
}
