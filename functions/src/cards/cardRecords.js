import { applyLedgerEntries } from '@aurelane/domain/cardLedger';
import { convertInstantToLocalDate } from '@aurelane/domain/localTime';

/** Returns the member's one card with the stored status "active", which may be past its expiry, or null. */
export async function fetchActiveCard(transaction, userId) {
  const [card] = await transaction.fetchRecords(
    transaction.getCollection(userId, 'jetCards').where('status', '==', 'active').limit(1),
  );
  return card ?? null;
}

export function updateCard(transaction, card, fields) {
  transaction.updateRecord(transaction.getReference(card.userId, 'jetCards', card.id), fields);
}

/** Saves `card` with `entries` applied. This is the only writer of a balance. */
export function postLedgerEntries(transaction, card, entries, currentTime) {
  const result = applyLedgerEntries(card, entries);
  const defaults = { detail: '', date: convertInstantToLocalDate(currentTime, 'UTC'), createdAt: currentTime };
  for (const entry of result.entries) {
    transaction.setRecord(transaction.getReference(card.userId, 'cardUsage', entry.id), { ...defaults, ...entry });
  }
  updateCard(transaction, card, result.card);
}
