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
  return { card: { ...card, balanceHours, lastEntrySequence }, entries: postedEntries };
}

/** Returns the reason that `hours` cannot be added to the card's balance, or null. */
export function getAdjustmentRefusalReason(card, hours) {
  const balanceHours = addHours(card.balanceHours, hours);
  if (balanceHours < card.reservedHours) {
    return 'balance-below-reserved';
  }
  return balanceHours > card.totalHours ? 'balance-above-total' : null;
}
