export function getPaymentReference(transaction, { userId, id }) {
  return transaction.getReference(userId, 'payments', id);
}

export async function fetchLatestPayment(transaction, { userId, paymentId }) {
  return paymentId && transaction.fetchRecord(getPaymentReference(transaction, { userId, id: paymentId }));
}
