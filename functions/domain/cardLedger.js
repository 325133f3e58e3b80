import { addHours, subtractHours } from './hours.js';
import { summarizeCard } from './jetCard.js';

/** Returns the hours that a renewal at `currentTime` starts with. `currentCard` is null for a first purchase. */
export function calculateRenewal(currentCard, planHours, currentTime) {
  const carriedHours = currentCard ? summarizeCard(currentCard, currentTime).balanceHours : 0;
  return {
    carriedHours,
    lapsedHours: subtractHours(currentCard?.balanceHours ?? 0, carriedHours),
    reservedHours: currentCard?.reservedHours ?? 0,
    totalHours: addHours(planHours, carriedHours),
  };
}

export function buildExpiryEntry(card, lapsedHours) {
  return {
    id: `expiry:${card.id}`,
    kind: 'expiry',
    title: 'Hours expired',
    date: card.expiryDate,
    hours: -lapsedHours,
  };
}

/**
 * Applies `entries` to `card`. An entry's `hours` are negative for a debit, so a balance is the sum of its card's
 * entries. Returns the updated card, and the entries with their sequence number and running balance.
 */
export function applyLedgerEntries(card, entries) {
  let { balanceHours, lastEntrySequence } = card;
  const postedEntries = entries
    .filter((entry) => entry.hours !== 0)
    .map((entry) => {
      balanceHours = addHours(balanceHours, entry.hours);
      lastEntrySequence += 1;
      return { flightId: null, rows: [], ...entry, cardId: card.id, sequence: lastEntrySequence, balanceHours };
    });
  // A credit can restore hours from an earlier card, so it may raise the total.
  const totalHours = Math.max(card.totalHours, balanceHours);
  return { card: { ...card, balanceHours, totalHours, lastEntrySequence }, entries: postedEntries };
}

/** Returns the reason that `hours` cannot be added to the card's balance, or null. */
export function getAdjustmentRefusalReason(card, hours, currentTime) {
  if (summarizeCard(card, currentTime).isExpired) {
    return 'card-expired';
  }
  return addHours(card.balanceHours, hours) < card.reservedHours ? 'balance-below-reserved' : null;
}

/**
 * Returns `entries`, newest first, ending on the balance that `card` shows. Lapsed hours are posted only at renewal,
 * so until then their entry is derived.
 */
export function includeExpiryEntry(entries, card, currentTime) {
  const { balanceHours } = summarizeCard(card, currentTime);
  const entry = { ...buildExpiryEntry(card, subtractHours(card.balanceHours, balanceHours)), detail: '' };
  return [...applyLedgerEntries(card, [entry]).entries, ...entries];
}
