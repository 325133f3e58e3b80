import {
  assertRequestTransition,
  fetchOfferedQuotes,
  requireRequest,
  updateQuote,
  updateRequest,
} from './bookingRecords.js';
import { runTransaction } from '../core/transaction.js';

function closeFlightRequest(firestore, userId, requestId, fields) {
  return runTransaction(firestore, async (transaction) => {
    const request = await requireRequest(transaction, userId, requestId);
    if (request.status === fields.status) {
      return;
    }
    assertRequestTransition(request, fields.status);

    for (const quote of await fetchOfferedQuotes(transaction, request)) {
      updateQuote(transaction, quote, { status: 'declined', closeReason: 'request-closed' });
    }
    updateRequest(transaction, request, { ...fields, quotesExpireAt: null, staffActionRequestedAt: null });
  });
}

export function cancelFlightRequest({ firestore }, caller, { requestId }) {
  return closeFlightRequest(firestore, caller.userId, requestId, { status: 'cancelled' });
}

export function declineFlightRequest({ firestore }, _caller, { userId, requestId, reason }) {
  return closeFlightRequest(firestore, userId, requestId, { status: 'declined', declineReason: reason });
}
