import { buildExpiryEntry, calculateRenewal } from '@aurelane/domain/cardLedger';
import { calculateCardExpiry } from '@aurelane/domain/jetCard';

import { fetchActiveCard, postLedgerEntries } from './cardRecords.js';

/** Activates a paid card, and moves the current card's unexpired hours and reservations onto it. */
export async function activateCard(transaction, card, currentTime) {
  const currentCard = await fetchActiveCard(transaction, card.userId);
  const { carriedHours, lapsedHours, reservedHours, totalHours } = calculateRenewal(
    currentCard,
    card.planHours,
    currentTime,
  );
  const buildEntry = (kind, title, hours) => ({ id: `${kind}:${card.id}`, kind, title, hours });

  const closingEntries = currentCard && [
    buildExpiryEntry(currentCard, lapsedHours),
    buildEntry('carryOut', 'Moved to your new card', -carriedHours),
  ];
  if (currentCard) {
    postLedgerEntries(
      transaction,
      { ...currentCard, status: 'expired', reservedHours: 0 },
      closingEntries,
      currentTime,
    );
  }

  const activeCard = {
    ...card,
    ...calculateCardExpiry(currentTime, card.planTerms.validityMonths),
    status: 'active',
    totalHours,
    reservedHours,
    carriedHours,
    activatedAt: currentTime,
    lastEntrySequence: currentCard ? currentCard.lastEntrySequence + closingEntries.length : 0,
  };
  const openingEntries = [
    buildEntry('purchase', `${card.planName} purchased`, card.planHours),
    buildEntry('carryIn', 'Carried over', carriedHours),
  ];
  postLedgerEntries(transaction, activeCard, openingEntries, currentTime);
}
