import { getQuoteStatus } from '@aurelane/domain/quote';

import {
  assertRequestTransition,
  fetchOfferedQuotes,
  requireQuoteAndRequest,
  updateQuote,
  updateRequest,
} from './bookingRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

export async function acceptQuote({ firestore, getCurrentTime }, caller, { quoteId }) {
  await runTransaction(firestore, async (transaction) => {
    const { quote, request } = await requireQuoteAndRequest(transaction, caller.userId, quoteId);
    const currentTime = getCurrentTime();
    const status = getQuoteStatus(quote, currentTime);
    if (status === 'accepted') {
      return;
    }
    if (status !== 'offered') {
      throw createRefusal(
        quote.closeReason ? 'quote-closed' : 'quote-expired',
        `Quote ${quoteId} has status ${status}`,
      );
    }
    assertRequestTransition(request, 'accepted');

    const offeredQuotes = await fetchOfferedQuotes(transaction, request);
    for (const otherQuote of offeredQuotes.filter(({ id }) => id !== quoteId)) {
      updateQuote(transaction, otherQuote, { status: 'declined', closeReason: 'other-accepted' });
    }
    updateQuote(transaction, quote, { status: 'accepted', acceptedAt: currentTime });
    updateRequest(transaction, request, {
      status: 'accepted',
      acceptedQuoteId: quoteId,
      quotesExpireAt: null,
      staffActionRequestedAt: currentTime,
    });
  });
}
