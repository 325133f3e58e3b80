import { buildDocumentId } from '@aurelane/domain/document';
import { PENDING_CARD_STATUSES } from '@aurelane/domain/jetCard';

import { fetchLatestPayment } from './paymentRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
import { removeDocument } from '../documents/documentRecords.js';

/** Deletes an unpaid card and its contract. */
export async function abandonJetCard(dependencies, { userId }, { cardId }) {
  const contract = await runTransaction(dependencies.firestore, async (transaction) => {
    const cardReference = transaction.getReference(userId, 'jetCards', cardId);
    const [card, document] = await Promise.all([
      transaction.fetchRecord(cardReference),
      transaction.fetchRecord(transaction.getReference(userId, 'documents', buildDocumentId('contract', cardId))),
    ]);
    if (card && !PENDING_CARD_STATUSES.includes(card.status)) {
      throw createRefusal('card-already-paid', `Card ${cardId} has status ${card.status}`);
    }
    if (card && (await fetchLatestPayment(transaction, card))?.status === 'pending') {
      throw createRefusal('payment-in-progress', `Card ${cardId} has the pending payment ${card.paymentId}`);
    }
    transaction.deleteRecord(cardReference);
    return document;
  });
  if (contract) {
    await removeDocument(dependencies, contract);
  }
}
