import { formatTripLabel } from '@aurelane/domain/legFormat';
import { getQuoteStatus } from '@aurelane/domain/quote';

import {
  assertRequestTransition,
  fetchOfferedQuotes,
  requireQuoteAndRequest,
  updateQuote,
  updateRequest,
} from './bookingRecords.js';
import { reserveTrip } from './tripReservation.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
import { mailOperations } from '../notifications/mailOperations.js';

export async function acceptQuote(dependencies, caller, { quoteId }) {
  const { firestore, getCurrentTime } = dependencies;
  const acceptedQuote = await runTransaction(firestore, async (transaction) => {
    const { quote, request } = await requireQuoteAndRequest(transaction, caller.userId, quoteId);
    const currentTime = getCurrentTime();
    const status = getQuoteStatus(quote, currentTime);
    if (status === 'accepted') {
      return null;
    }
    if (status !== 'offered') {
      throw createRefusal(
        quote.closeReason ? 'quote-closed' : 'quote-expired',
        `Quote ${quoteId} has status ${status}`,
      );
    }
    assertRequestTransition(request, 'accepted');

    await reserveTrip(transaction, request, quote, currentTime);
    const offeredQuotes = await fetchOfferedQuotes(transaction, request);
    for (const otherQuote of offeredQuotes.filter(({ id }) => id !== quoteId)) {
      updateQuote(transaction, otherQuote, { status: 'declined', closeReason: 'other-accepted' });
    }
    updateQuote(transaction, quote, { status: 'accepted', acceptedAt: currentTime });
    updateRequest(transaction, request, {
      status: 'accepted',
      acceptedQuoteId: quoteId,
      offeredQuoteIds: [],
      quotesExpireAt: null,
      staffActionRequestedAt: currentTime,
    });
    return quote;
  });
  if (acceptedQuote) {
    await mailOperations(dependencies, `${caller.name} accepted a quote for ${formatTripLabel(acceptedQuote.legs)}`);
  }
}
