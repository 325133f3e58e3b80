import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits.js';
import { formatNumber } from './text.js';

const MAX_INSTANT = Date.UTC(2200, 0, 1);
const MAX_AMOUNT_CENTS = 100_000_000_000;

// Forms show a schema's messages, so a numeric bound that has none of its own gets this wording.
z.config({
  customError({ origin, code, minimum, maximum }) {
    const messagesByCode = {
      too_small: `Enter ${formatNumber(minimum)} or more.`,
      too_big: `Enter ${formatNumber(maximum)} or less.`,
    };
    return origin === 'number' ? messagesByCode[code] : undefined;
  },
});

/** A record ID is one Firestore path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const instantSchema = z.int().min(0).max(MAX_INSTANT);

export const emptyInputSchema = z.object({});

export const localDateSchema = z.iso
  .date({ error: 'Choose a date.', abort: true })
  .regex(/^(19|20|21)/, 'Choose a date after 1900.');

export const localTimeSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'Choose a date and time.', abort: true })
  .regex(/^2[01]\d\d-.*\d$/, { error: 'Choose a date and time.', abort: true });

export const amountCentsSchema = z
  .int('Enter an amount.')
  .min(0, 'The amount cannot be negative.')
  .max(MAX_AMOUNT_CENTS, 'That amount is too large.');

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email address.')
  .max(254, 'Use at most 254 characters.')
  .pipe(z.email('Enter a valid email address.'));

export const phoneSchema = z
  .string()
  .trim()
  .regex(/^\+?[\d(][\d ().-]{5,23}\d$/, 'Enter a phone number, such as +1 212 555 0140.');

export const tailNumberSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9][A-Z0-9-]{1,9}$/, 'Enter a tail number, such as N482AL.');

function createBoundedStringSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

/** A name or another one-line value. Add `.min(1, message)` to require it. */
export const nameSchema = createBoundedStringSchema(MAX_NAME_LENGTH);

/** Notes or a message body. */
export const textSchema = createBoundedStringSchema(MAX_TEXT_LENGTH);
