import { buildDocumentId } from '@aurelane/domain/document';
import { PENDING_CARD_STATUSES } from '@aurelane/domain/jetCard';

import { fetchLatestPayment } from './paymentRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
import { deleteDocument } from '../documents/documentRecords.js';

/** Deletes an unpaid card and its contract. */
export async function abandonJetCard({ firestore, mediaStore }, { userId }, { cardId }) {
  await runTransaction(firestore, async (transaction) => {
    const cardReference = transaction.getReference(userId, 'jetCards', cardId);
    const card = await transaction.fetchRecord(cardReference);
    if (!card) {
      return;
    }
    if (!PENDING_CARD_STATUSES.includes(card.status)) {
      throw createRefusal('card-already-paid', `Card ${cardId} has status ${card.status}`);
    }
    if ((await fetchLatestPayment(transaction, card))?.status === 'pending') {
      throw createRefusal('payment-in-progress', `Card ${cardId} has the pending payment ${card.paymentId}`);
    }
    transaction.deleteRecord(cardReference);
    await deleteDocument(transaction, mediaStore, userId, buildDocumentId('contract', cardId));
  });
}
