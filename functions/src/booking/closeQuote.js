import { getLatestQuoteExpiry } from '@aurelane/domain/quote';

import { fetchOfferedQuotes, requireQuoteAndRequest, updateQuote, updateRequest } from './bookingRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

function closeQuote(firestore, userId, quoteId, fields) {
  return runTransaction(firestore, async (transaction) => {
    const { quote, request } = await requireQuoteAndRequest(transaction, userId, quoteId);
    if (quote.status === 'accepted') {
      throw createRefusal('quote-already-accepted', `Quote ${quoteId} has status accepted`);
    }
    if (quote.status !== 'offered') {
      return;
    }
    const otherQuotes = (await fetchOfferedQuotes(transaction, request)).filter(({ id }) => id !== quoteId);
    updateQuote(transaction, quote, fields);
    updateRequest(transaction, request, { quotesExpireAt: getLatestQuoteExpiry(otherQuotes) });
  });
}

export function declineQuote({ firestore }, caller, { quoteId }) {
  return closeQuote(firestore, caller.userId, quoteId, { status: 'declined', closeReason: 'declined' });
}

export function withdrawQuote({ firestore }, _caller, { userId, quoteId }) {
  return closeQuote(firestore, userId, quoteId, { status: 'expired', closeReason: 'withdrawn' });
}
