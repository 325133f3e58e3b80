import { formatShortDate } from '@aurelane/domain/dateFormat';
import { MAX_FILE_BYTE_COUNT, MAX_PASSENGER_COUNT } from '@aurelane/domain/limits';
import { formatByteCount } from '@aurelane/domain/media';

const UNREACHABLE_MESSAGE = 'We couldn’t reach Aurelane. Check your connection and try again.';
const UNKNOWN_REASON_MESSAGE = 'We couldn’t do that. Your concierge can help.';

/** Each value is the text, or a function from the error's `details` to the text. */
const MESSAGES_BY_REASON = {
  'account-inactive': 'This account is not active. Please call your concierge.',
  'role-required': 'Your account does not include this service. Your concierge can add it.',
  'invalid-input': 'Some of these details are not valid. Please check them and try again.',
  'not-found': 'We couldn’t find that. It may have been removed.',
  'write-denied': 'We couldn’t save this change to your account.',
  'storage-failed': 'We couldn’t save this on your phone. Free up some space and try again.',
  'device-action-failed': 'Your phone couldn’t open that. Please try again.',
  'call-unavailable': ({ phone }) => `This device can’t place calls. The number is ${phone}.`,

  'credentials-incorrect': 'That email and password don’t match. Try again, or reset your password.',
  'sign-in-rate-limited': 'Too many attempts. Wait a few minutes, or reset your password.',
  'login-code-incorrect': 'That code isn’t right. Check the latest email and try again.',
  'login-code-expired': 'That code has expired or was already used. Ask for a new one.',
  'login-code-attempt-limit': 'That was too many tries for one code. Ask for a new one.',
  'login-code-resend-too-soon': 'We sent a code less than a minute ago. Please check your email.',
  'login-code-hourly-limit': 'We can send five codes an hour. Try later, or use your password.',
  'login-codes-blocked': 'Codes are paused for an hour after too many wrong tries. You can use your password.',
  'login-codes-disabled': 'Codes are off for this address until you sign in with your password.',

  'departure-too-soon': 'This flight leaves in under 2 hours. Choose a later time, or call your concierge.',
  'legs-out-of-order': 'Each flight must leave after the one before it.',
  'request-already-submitted':
    'We already have this request as you first wrote it. Edit it again to send your changes as a new request.',
  'request-status-changed': 'This request has just changed. Please look at its latest status.',
  'quote-expired': 'This quote has expired. Ask again and we will price it afresh.',
  'quote-closed': 'This quote is no longer available.',
  'quote-already-accepted': 'You have already accepted this quote. Cancel the request to release it.',
  'quote-still-open': 'This quote is still open. Check the date and time on your phone.',
  'too-few-seats': ({ seats }) => `This aircraft seats ${seats}.`,
  'flight-closed': 'This flight can no longer be changed here. Please call your concierge.',

  'unlock-failed': 'We signed you out after three failed tries to unlock. Anything waiting to send is kept.',
  'device-lock-removed': 'This phone no longer has a passcode, so please sign in again.',
  'lock-unreadable': 'We couldn’t check your lock setting, so please sign in again.',

  'passenger-limit': `An account holds at most ${MAX_PASSENGER_COUNT} passengers. Delete one to add another.`,
  'passenger-not-found': 'A passenger named here has been deleted from your list.',
  'passenger-on-trip': ({ route, departLocalTime }) =>
    `This passenger is on ${route} on ${formatShortDate(departLocalTime)}. Take them off that trip first.`,

  'file-too-large': `That file is over the ${formatByteCount(MAX_FILE_BYTE_COUNT)} limit.`,
  'file-type-unsupported': 'Only PDFs and photos can be sent.',
  'file-missing': 'This file is no longer on your phone. Discard it and add it again.',

  'insufficient-card-hours': 'Your card does not have enough hours for this trip.',
  'card-expires-before-trip': 'Your card expires before this trip.',
  'plan-unavailable': 'That plan is no longer offered. Please choose another.',
  'purchase-in-progress': 'You have a signed purchase waiting for payment. Finish or cancel it first.',
  'terms-changed': 'The agreement has changed. Please read it again before you sign.',
  'signature-invalid': 'We couldn’t read that signature. Clear it and sign again.',
  'contract-not-signed': 'Please sign the agreement before you pay.',
  'card-already-paid': 'This card is already paid for.',
  'payment-in-progress': 'A payment for this card is under way. Your concierge can cancel it.',
  'empty-leg-unavailable': 'This empty leg has been taken or withdrawn.',

  'aircraft-unavailable': ({ kind, startDate }) =>
    `Your aircraft is ${kind === 'maintenance' ? 'in maintenance' : 'already booked'} from ${formatShortDate(startDate)}.`,
  'date-in-past': 'That date has passed.',
  'calendar-denied': 'Allow calendar access in Settings to add this flight.',
};

/** Returns text for the user. A library's own `error.message` is never shown. */
export function getErrorMessage({ reason, details }) {
  if (!reason) {
    return UNREACHABLE_MESSAGE;
  }
  const message = MESSAGES_BY_REASON[reason] ?? UNKNOWN_REASON_MESSAGE;
  return typeof message === 'function' ? message(details) : message;
}
