import { updateCard } from './cardRecords.js';
import { fetchLatestPayment, getPaymentReference } from './paymentRecords.js';
import { settlePayment } from './settlePayment.js';
import { createRefusal } from '../core/errors.js';
import { buildReferenceNumber } from '../core/hash.js';
import { getUserCollection } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';

export async function listPaymentMethods({ paymentProvider }, { userId }) {
  return { methods: await paymentProvider.listMethods(userId) };
}

/** Returns the payment to continue. A new one starts only when the card has none, or its latest one failed. */
function beginPayment({ firestore, getCurrentTime }, { userId, name }, { cardId, paymentId }, method) {
  return runTransaction(firestore, async (transaction) => {
    const [card, repeatedPayment] = await Promise.all([
      transaction.requireRecord(transaction.getReference(userId, 'jetCards', cardId)),
      transaction.fetchRecord(getPaymentReference(transaction, { userId, id: paymentId })),
    ]);
    if (card.status === 'pending_signature') {
      throw createRefusal('contract-not-signed', `Card ${cardId} has status pending_signature`);
    }
    if (repeatedPayment) {
      return repeatedPayment;
    }
    const latestPayment = await fetchLatestPayment(transaction, card);
    if (latestPayment && latestPayment.status !== 'failed') {
      return latestPayment;
    }

    const payment = {
      id: paymentId,
      userId,
      clientName: name,
      cardId,
      planName: card.planName,
      amountCents: card.price.totalCents,
      currency: card.price.currency,
      method,
      status: 'pending',
      providerRef: null,
      instructions: [],
      createdAt: getCurrentTime(),
    };
    transaction.setRecord(getPaymentReference(transaction, payment), payment);
    updateCard(transaction, card, { paymentId });
    return payment;
  });
}

/** The payment is recorded before the charge, and the provider charges each reference once, so any step can repeat. */
export async function payForCard(dependencies, caller, input) {
  const { firestore, paymentProvider } = dependencies;
  const method = (await paymentProvider.listMethods(caller.userId)).find(({ id }) => id === input.methodId);
  if (!method) {
    throw createRefusal('not-found', `Payment method ${input.methodId} does not exist`);
  }
  const payment = await beginPayment(dependencies, caller, input, method);
  if (payment.status !== 'pending') {
    return { status: payment.status };
  }

  const { status, providerRef, instructions } = await paymentProvider.charge({
    reference: buildReferenceNumber('AUR', payment.userId, payment.id),
    methodId: payment.method.id,
    amountCents: payment.amountCents,
    currency: payment.currency,
  });
  if (status === 'pending') {
    await getUserCollection(firestore, payment.userId, 'payments')
      .doc(payment.id)
      .update({ providerRef, instructions });
  } else {
    await settlePayment(dependencies, { ...payment, providerRef }, status);
  }
  return { status };
}
