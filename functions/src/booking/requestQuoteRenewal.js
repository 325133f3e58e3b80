import { isDepartureTooSoon } from '@aurelane/domain/flightRequest';
import { formatTripLabel } from '@aurelane/domain/legFormat';
import { getQuoteStatus } from '@aurelane/domain/quote';

import { assertRequestTransition, requireQuoteAndRequest, updateQuote, updateRequest } from './bookingRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
import { requireAvailableLeg } from '../emptyLegs/emptyLegAvailability.js';
import { mailOperations } from '../notifications/mailOperations.js';

/** Returns the request to the staff queue, so that operations prices a quote again after it expired or closed. */
export async function requestQuoteRenewal(dependencies, caller, { quoteId }) {
  const { firestore, getCurrentTime } = dependencies;
  const reopenedRequest = await runTransaction(firestore, async (transaction) => {
    const { quote, request } = await requireQuoteAndRequest(transaction, caller.userId, quoteId);
    const currentTime = getCurrentTime();
    if (quote.renewalRequestedAt !== null) {
      return null;
    }
    assertRequestTransition(request, 'quoted');
    if (getQuoteStatus(quote, currentTime) === 'offered') {
      throw createRefusal('quote-still-open', `Quote ${quoteId} is offered until ${quote.expiresAt}`);
    }
    if (isDepartureTooSoon(request.departAt, currentTime)) {
      throw createRefusal('departure-too-soon', `Request ${request.id} has departAt ${request.departAt}`);
    }

    if (request.emptyLegId !== null) {
      await requireAvailableLeg(transaction, request.emptyLegId, currentTime);
    }

    updateQuote(transaction, quote, { renewalRequestedAt: currentTime });
    updateRequest(transaction, request, {
      status: request.quotesExpireAt > currentTime ? 'quoted' : 'submitted',
      staffActionRequestedAt: request.staffActionRequestedAt ?? currentTime,
    });
    return request;
  });
  if (reopenedRequest) {
    await mailOperations(
      dependencies,
      `${caller.name} asked for a new quote for ${formatTripLabel(reopenedRequest.legs)}`,
    );
  }
}
