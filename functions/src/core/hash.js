import { createHash } from 'node:crypto';

const REFERENCE_DIGIT_COUNT = 10;

export function calculateSha256(textOrBytes) {
  return createHash('sha256').update(textOrBytes).digest('hex');
}

/** Returns a short, stable number such as "INV-3F9A12C04B", for people to quote in place of a record's ID. */
export function buildReferenceNumber(prefix, userId, recordId) {
  return `${prefix}-${calculateSha256(`${userId}:${recordId}`).slice(0, REFERENCE_DIGIT_COUNT).toUpperCase()}`;
}
