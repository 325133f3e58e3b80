import { buildDocumentId } from '@aurelane/domain/document';
import { convertInstantToLocalDate, countDaysBetween, parseAsUtc } from '@aurelane/domain/localTime';
import { formatAmount } from '@aurelane/domain/money';

import { activateCard } from './activateCard.js';
import { getPaymentReference } from './paymentRecords.js';
import { createRefusal } from '../core/errors.js';
import { buildReferenceNumber } from '../core/hash.js';
import { getUserCollection, requireRecord } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';
import { fetchPdfParties, runTransactionWithPdf } from '../documents/issuedPdfs.js';
import { notifyUser } from '../notifications/notifyUser.js';

/** Writes the payment's result, and returns false if it already had that result. */
async function closePayment(transaction, payment, status, settledAt) {
  const reference = getPaymentReference(transaction, payment);
  const { status: storedStatus } = await transaction.requireRecord(reference);
  if (storedStatus === status) {
    return false;
  }
  if (storedStatus !== 'pending') {
    throw createRefusal('payment-already-settled', `Payment ${payment.id} has status ${storedStatus}`);
  }
  transaction.updateRecord(reference, { status, providerRef: payment.providerRef, settledAt });
  return true;
}

async function settlePaidPayment(dependencies, payment, paidAt) {
  const { id, userId, cardId, method, providerRef } = payment;
  const cardReference = getUserCollection(dependencies.firestore, userId, 'jetCards').doc(cardId);
  const [{ price, planName }, parties] = await Promise.all([
    requireRecord(cardReference),
    fetchPdfParties(dependencies, userId),
  ]);
  const { renderReceiptPdf } = await import('../pdf/renderReceiptPdf.js');
  const pdf = await renderReceiptPdf({
    ...parties,
    ...price,
    lines: price.lines.map((line, index) => ({ ...line, detail: index === 0 ? `${planName} jet card` : '' })),
    receiptNumber: buildReferenceNumber('REC', userId, id),
    paidAt,
    methodLabel: method.label,
    providerRef,
  });

  await runTransactionWithPdf(dependencies, userId, pdf, async (transaction, attachPdf) => {
    if (await closePayment(transaction, payment, 'paid', paidAt)) {
      await activateCard(transaction, await transaction.requireRecord(cardReference), paidAt);
      attachPdf({ id: buildDocumentId('receipt', cardId), kind: 'invoice', title: `Receipt, ${planName}` });
    }
  });
}

/** `status` is "paid", which activates the card, or "failed", which leaves it pending_payment. */
export async function settlePayment(dependencies, payment, status, settledAt = dependencies.getCurrentTime()) {
  if (status === 'paid') {
    await settlePaidPayment(dependencies, payment, settledAt);
  } else {
    await runTransaction(dependencies.firestore, (transaction) =>
      closePayment(transaction, payment, status, settledAt),
    );
  }
  await notifyUser(dependencies, payment.userId, {
    type: status === 'paid' ? 'paymentReceived' : 'paymentFailed',
    eventId: payment.id,
    recordId: payment.cardId,
    body: `${formatAmount(payment.amountCents, payment.currency)} for ${payment.planName}`,
  });
}

/** Hours carry over by the day on which the money arrived, however much later staff record it. */
function convertReceivedDate(receivedDate, payment, currentTime) {
  const receivedAt = Math.min(Math.max(parseAsUtc(`${receivedDate}T12:00`), payment.createdAt), currentTime);
  // A date in the bank's zone can be one day from the UTC date.
  if (Math.abs(countDaysBetween(receivedDate, convertInstantToLocalDate(receivedAt, 'UTC'))) > 1) {
    throw createRefusal(
      'received-date-out-of-range',
      `receivedDate must be between createdAt ${payment.createdAt} and ${currentTime}, received ${receivedDate}`,
    );
  }
  return receivedAt;
}

export async function recordPayment(dependencies, _caller, { userId, paymentId, status, receivedDate }) {
  const payment = await requireRecord(getUserCollection(dependencies.firestore, userId, 'payments').doc(paymentId));
  // Only the provider knows the result of a charge. Failing one by hand would let the member pay twice.
  if (payment.method.type !== 'bankTransfer') {
    throw createRefusal('not-a-transfer', `Payment ${paymentId} has method type ${payment.method.type}`);
  }
  const currentTime = dependencies.getCurrentTime();
  const settledAt = receivedDate ? convertReceivedDate(receivedDate, payment, currentTime) : currentTime;
  await settlePayment(dependencies, payment, status, settledAt);
}
