import { formatTripLabel } from '@aurelane/domain/legFormat';

import {
  assertRequestTransition,
  fetchOfferedQuotes,
  requireQuote,
  requireRequest,
  updateQuote,
  updateRequest,
} from './bookingRecords.js';
import { releaseTrip } from './tripReservation.js';
import { runTransaction } from '../core/transaction.js';
import { mailOperations } from '../notifications/mailOperations.js';
import { notifyUser } from '../notifications/notifyUser.js';

/** Resolves with the request as it was before the change. */
function closeFlightRequest(firestore, userId, requestId, fields) {
  return runTransaction(firestore, async (transaction) => {
    const request = await requireRequest(transaction, userId, requestId);
    if (request.status === fields.status) {
      return request;
    }
    assertRequestTransition(request, fields.status);

    if (request.status === 'accepted') {
      const { cardHours } = await requireQuote(transaction, userId, request.acceptedQuoteId);
      await releaseTrip(transaction, { ...request, cardHours });
    }
    for (const quote of await fetchOfferedQuotes(transaction, request)) {
      updateQuote(transaction, quote, { status: 'declined', closeReason: 'request-closed' });
    }
    updateRequest(transaction, request, {
      ...fields,
      offeredQuoteIds: [],
      quotesExpireAt: null,
      staffActionRequestedAt: null,
    });
    return request;
  });
}

export async function cancelFlightRequest(dependencies, caller, { requestId }) {
  const { status, legs } = await closeFlightRequest(dependencies.firestore, caller.userId, requestId, {
    status: 'cancelled',
  });
  // The request leaves the staff queue, while operations may already be holding an aircraft for it.
  if (status === 'accepted') {
    await mailOperations(dependencies, `${caller.name} cancelled the accepted request for ${formatTripLabel(legs)}`);
  }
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
