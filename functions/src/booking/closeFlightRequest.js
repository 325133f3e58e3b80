import { formatTripLabel } from '@aurelane/domain/legFormat';

import {
  assertRequestTransition,
  fetchOfferedQuotes,
  requireRequest,
  updateQuote,
  updateRequest,
} from './bookingRecords.js';
import { releaseTrip } from './tripReservation.js';
import { runTransaction } from '../core/transaction.js';
import { notifyUser } from '../notifications/notifyUser.js';

function closeFlightRequest(firestore, userId, requestId, fields) {
  return runTransaction(firestore, async (transaction) => {
    const request = await requireRequest(transaction, userId, requestId);
    if (request.status === fields.status) {
      return request;
    }
    assertRequestTransition(request, fields.status);

    if (request.status === 'accepted') {
      const { cardHours } = await transaction.requireRecord(
        transaction.getReference(userId, 'quotes', request.acceptedQuoteId),
      );
      await releaseTrip(transaction, { ...request, cardHours });
    }
    for (const quote of await fetchOfferedQuotes(transaction, request)) {
      updateQuote(transaction, quote, { status: 'declined', closeReason: 'request-closed' });
    }
    updateRequest(transaction, request, { ...fields, quotesExpireAt: null, staffActionRequestedAt: null });
    return request;
  });
}

export async function cancelFlightRequest({ firestore }, caller, { requestId }) {
  await closeFlightRequest(firestore, caller.userId, requestId, { status: 'cancelled' });
}

export async function declineFlightRequest(dependencies, _caller, { userId, requestId, reason }) {
  const { legs } = await closeFlightRequest(dependencies.firestore, userId, requestId, {
    status: 'declined',
    declineReason: reason,
  });
  await notifyUser(dependencies, userId, {
    type: 'requestDeclined',
    recordId: requestId,
    body: `We can’t operate ${formatTripLabel(legs)}`,
  });
}
