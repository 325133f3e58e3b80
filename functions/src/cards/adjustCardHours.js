import { getAdjustmentRefusalReason } from '@aurelane/domain/cardLedger';

import { fetchActiveCard, postLedgerEntries } from './cardRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

export async function adjustCardHours({ firestore, getCurrentTime }, _caller, { userId, entryId, hours, reason }) {
  await runTransaction(firestore, async (transaction) => {
    const [existingEntry, card] = await Promise.all([
      transaction.fetchRecord(transaction.getReference(userId, 'cardUsage', entryId)),
      fetchActiveCard(transaction, userId),
    ]);
    if (existingEntry) {
      return;
    }
    const refusalReason = card ? getAdjustmentRefusalReason(card, hours, getCurrentTime()) : 'not-found';
    if (refusalReason) {
      throw createRefusal(
        refusalReason,
        `The active card of user ${userId} cannot take ${hours} hours: ${refusalReason}`,
      );
    }
    postLedgerEntries(
      transaction,
      card,
      [{ id: entryId, kind: 'adjustment', title: 'Adjustment', detail: reason, hours }],
      getCurrentTime(),
    );
  });
}
