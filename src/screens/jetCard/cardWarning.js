import { formatShortDate } from '@aurelane/domain/dateFormat';

/** Returns `{ tone, title, message }` for a card that should be renewed, or null. */
export function getCardWarning(card, { isExpired, isExpiring, isLow }) {
  if (isExpired) {
    return {
      tone: 'danger',
      title: 'Expired',
      message: 'Hours that are already reserved can still be flown. Renew to book new trips.',
    };
  }
  if (isExpiring) {
    return {
      tone: 'accent',
      title: `Expires ${formatShortDate(card.expiryDate)}`,
      message: 'Renew before then, and your remaining hours carry over.',
    };
  }
  return isLow
    ? { tone: 'accent', title: 'Low balance', message: 'Add hours now, and the rest of this card carries over.' }
    : null;
}
