// The card steps of a trip: quote, reserve on acceptance, then debit on completion or release on cancellation.
// Reservations move to the new card at renewal, so they are always on the active one.
import { calculateTripCardHours, listCardHourRows } from '@aurelane/domain/cardHours';
import { addHours, subtractHours } from '@aurelane/domain/hours';
import { findCardShortfall } from '@aurelane/domain/jetCard';
import { formatRoute } from '@aurelane/domain/legFormat';
import { getLocalDate } from '@aurelane/domain/localTime';

import { fetchActiveCard, postLedgerEntries, updateCard } from './cardRecords.js';
import { createRefusal } from '../core/errors.js';
import { getUserReference } from '../core/records.js';

/** Returns the arithmetic behind a quote's `cardHours`. A member with no card yet has no plan terms to show. */
export async function buildCardHourRows(transaction, { userId, legs, cardHours }) {
  if (cardHours === null) {
    return [];
  }
  const [account, card] = await Promise.all([
    transaction.requireRecord(getUserReference(transaction.firestore, userId)),
    fetchActiveCard(transaction, userId),
  ]);
  if (!account.roles.includes('member')) {
    throw createRefusal('not-a-member', `cardHours must be null, because user ${userId} lacks the member role`);
  }
  const flightMinutes = legs.map((leg) => leg.flightMinutes);
  return card ? listCardHourRows(calculateTripCardHours(legs, flightMinutes, card.planTerms), cardHours) : [];
}

export async function reserveCardHours(transaction, quote, currentTime) {
  if (quote.cardHours === null) {
    return;
  }
  const card = await fetchActiveCard(transaction, quote.userId);
  const shortfall = findCardShortfall(card, quote, currentTime);
  if (shortfall) {
    throw createRefusal(
      shortfall.reason,
      `cardHours ${quote.cardHours} cannot be reserved: ${shortfall.reason}`,
      shortfall,
    );
  }
  updateCard(transaction, card, { reservedHours: addHours(card.reservedHours, quote.cardHours) });
}

export async function releaseCardHours(transaction, { userId, cardHours }) {
  if (cardHours !== null) {
    const card = await fetchActiveCard(transaction, userId);
    updateCard(transaction, card, { reservedHours: subtractHours(card.reservedHours, cardHours) });
  }
}

/** Debits exactly the quoted hours, whatever the flight's actual minutes were. */
export async function debitCardHours(transaction, flight, currentTime) {
  const { id, userId, legs, cardHours, cardHourRows } = flight;
  if (cardHours === null) {
    return;
  }
  const card = await fetchActiveCard(transaction, userId);
  const hourFields = {
    reservedHours: subtractHours(card.reservedHours, cardHours),
    flownHours: addHours(card.flownHours, cardHours),
  };
  const entry = {
    id: `flight:${id}`,
    kind: 'flight',
    flightId: id,
    title: formatRoute(legs),
    date: getLocalDate(legs[0].departLocalTime),
    hours: -cardHours,
    rows: cardHourRows,
  };
  postLedgerEntries(transaction, { ...card, ...hourFields }, [entry], currentTime);
}
