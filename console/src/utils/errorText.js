import { formatShortDate } from '@aurelane/domain/dateFormat';
import { formatHours } from '@aurelane/domain/hours';
import { MAX_FILE_BYTE_COUNT } from '@aurelane/domain/limits';
import { formatByteCount } from '@aurelane/domain/media';
import { formatCount } from '@aurelane/domain/text';

import { SCHEDULE_KINDS } from './labels';

const DEFAULT_TEXT = 'That didn’t go through. Check your connection and try again.';
const CONNECTION_TEXT = 'The server can’t be reached. Check your connection and try again.';
const CREDENTIALS_TEXT = 'That email and password don’t match.';

/** A function receives the refusal's details. */
const TEXT_BY_REASON = {
  'account-exists': 'Another account already uses this email address.',
  'account-has-open-trips': 'This account has an open request or a confirmed flight. Close those first.',
  'account-inactive': 'Your account has been disabled.',
  'aircraft-unavailable': ({ kind, startDate, endDate }) =>
    `The aircraft isn’t free. ${SCHEDULE_KINDS[kind].label}: ${formatShortDate(startDate)} to ${formatShortDate(endDate)}.`,
  'balance-below-reserved': 'That removes more hours than are available. Hours reserved for trips must stay.',
  'card-expired': 'This card has expired. Adjust the member’s next card after they renew.',
  'card-expires-before-trip': 'The member’s card expires before this trip. Clear the card hours to invoice it.',
  'concierge-required': 'A client, member or owner needs a concierge.',
  'date-in-past': 'The departure is in the past. Times are local to the airport.',
  'empty-leg-expiry-out-of-range':
    'The listing would already have ended. Choose a later departure, or list it for longer.',
  'empty-leg-unavailable': 'This empty leg is no longer available.',
  'file-exists': 'A different file was already sent from this form. Choose the file again.',
  'file-too-large': `That file is too large. The limit is ${formatByteCount(MAX_FILE_BYTE_COUNT)}.`,
  'file-type-unsupported': 'Choose a PDF or a picture (JPEG, PNG, GIF, WebP or HEIF).',
  'file-unreadable': 'That PDF can’t be read. Export it again and choose the new file.',
  'flight-closed': 'This flight has already been completed or cancelled.',
  'flight-not-departed': 'A leg with minutes has not departed yet. If it left early, update its departure first.',
  'insufficient-card-hours': ({ availableHours }) =>
    `The member has only ${formatHours(availableHours)} available. Clear the card hours to invoice this trip.`,
  'invalid-input': 'The server didn’t accept one of these values. Check them and try again.',
  'leg-count-mismatch': 'Enter one flight time for each leg.',
  'legs-out-of-order': 'Each leg must leave after the one before it.',
  'legs-overlap': 'A leg would leave before the one before it lands. Check the times.',
  'nonexistent-local-time': 'The clocks go forward that night and skip this time. Choose another.',
  'not-a-member': 'Only a member can pay with card hours.',
  'not-a-transfer': 'Only a bank transfer can be settled here.',
  'not-an-active-client': 'Choose an active client, member or owner.',
  'not-an-owner': 'This account isn’t an owner. Give it the Owner role first.',
  'not-found': 'That record no longer exists.',
  'own-aircraft-has-no-price': 'A flight on the client’s own aircraft has no price or card hours.',
  'own-staff-access': 'You can’t remove your own staff access. Ask a colleague.',
  'payment-already-settled': 'Someone has already settled this transfer.',
  'passenger-not-found': 'One of these passengers has been removed from the account.',
  'price-required': 'Enter a price.',
  'quote-already-accepted': 'The client has already accepted this quote. Decline the request instead.',
  'quote-expiry-out-of-range': 'The quote must expire in the future, and no later than the departure.',
  'received-date-out-of-range': 'Choose a day between the start of this transfer and today.',
  'request-already-submitted': 'This booking was already saved with other details. Find it in the queue.',
  'request-status-changed': 'This request has changed since you opened it. Close this form to see its status.',
  'role-required': 'The account lacks the role that this needs. If your own roles changed, sign in again.',
  'statement-changed': 'A colleague has just posted this month. Check theirs before you post a revision.',
  'tail-number-exists': 'Another aircraft already has this tail number.',
  'too-few-seats': ({ seats }) => `An aircraft with ${formatCount(seats, 'seat')} is too small for this party.`,
  unauthenticated: 'Your session has ended. Sign in again.',
};

const TEXT_BY_CODE = {
  'auth/invalid-credential': CREDENTIALS_TEXT,
  'auth/user-not-found': CREDENTIALS_TEXT,
  'auth/wrong-password': CREDENTIALS_TEXT,
  'auth/network-request-failed': CONNECTION_TEXT,
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account has been disabled.',
  'permission-denied': 'You don’t have access to this. Sign out and sign in again.',
  unavailable: CONNECTION_TEXT,
};

export function getErrorText({ code, details }) {
  const text = TEXT_BY_REASON[details?.reason] ?? TEXT_BY_CODE[code] ?? DEFAULT_TEXT;
  return typeof text === 'function' ? text(details) : text;
}
