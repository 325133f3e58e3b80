import { z } from 'zod';

import { DAY_MS, HOUR_MS } from './duration.js';
import { idSchema, localDateSchema, nameSchema } from './fieldSchemas.js';
import { roundHours, subtractHours } from './hours.js';
import { addMonthsToDate, convertInstantToLocalDate, parseAsUtc } from './localTime.js';

const LOW_BALANCE_FRACTION = 0.2;
const EXPIRY_WARNING_MS = 60 * DAY_MS;
const MAX_SIGNATURE_BASE64_LENGTH = 1_000_000;

export const PENDING_CARD_STATUSES = ['pending_signature', 'pending_payment'];

export const cardReferenceSchema = z.object({ cardId: idSchema });
export const newCardSchema = cardReferenceSchema.extend({ planId: idSchema });
export const cardPaymentSchema = cardReferenceSchema.extend({ paymentId: idSchema, methodId: idSchema });

export const cardSignatureSchema = cardReferenceSchema.extend({
  termsHash: z.string().length(64),
  signaturePng: z.string().max(MAX_SIGNATURE_BASE64_LENGTH).pipe(z.base64()),
});

/** `receivedDate` is the day on which a transfer arrived, if that was before it is recorded. */
export const paymentResultSchema = z.object({
  userId: idSchema,
  paymentId: idSchema,
  status: z.enum(['paid', 'failed']),
  receivedDate: localDateSchema.nullish(),
});

export const cardAdjustmentSchema = z.object({
  userId: idSchema,
  entryId: idSchema,
  hours: z
    .number('Enter the hours.')
    .min(-1000)
    .max(1000)
    .transform(roundHours)
    .refine((hours) => hours !== 0, 'Enter hours to add, or negative hours to remove.'),
  reason: nameSchema.min(1, 'Tell the member why.'),
});

/** A card is valid until `expiryDate` has ended in every time zone, the last of which is UTC−12. */
export function calculateCardExpiry(activatedAt, validityMonths) {
  const expiryDate = addMonthsToDate(convertInstantToLocalDate(activatedAt, 'UTC'), validityMonths);
  return { expiryDate, expiresAt: parseAsUtc(expiryDate) + DAY_MS + 12 * HOUR_MS };
}

/** Returns the figures that Home, the Jet Card tab, the widget and the console show for an activated card. */
export function summarizeCard({ totalHours, balanceHours: storedBalanceHours, reservedHours, expiresAt }, currentTime) {
  const isExpired = expiresAt <= currentTime;
  // Reserved hours stay debitable after expiry, and the rest lapse.
  const balanceHours = isExpired ? reservedHours : storedBalanceHours;
  const availableHours = subtractHours(balanceHours, reservedHours);
  return {
    isExpired,
    balanceHours,
    availableHours,
    availableFraction: availableHours / totalHours,
    reservedFraction: reservedHours / totalHours,
    isLow: !isExpired && availableHours <= totalHours * LOW_BALANCE_FRACTION,
    isExpiring: !isExpired && expiresAt - currentTime <= EXPIRY_WARNING_MS,
  };
}

/** Returns `{ reason, availableHours }` if `card`, which may be null, cannot pay for `quote`. Otherwise returns null. */
export function findCardShortfall(card, quote, currentTime) {
  const availableHours = card ? summarizeCard(card, currentTime).availableHours : 0;
  if (card && card.expiresAt <= quote.legs.at(-1).departAt) {
    return { reason: 'card-expires-before-trip', availableHours };
  }
  return availableHours < quote.cardHours ? { reason: 'insufficient-card-hours', availableHours } : null;
}
