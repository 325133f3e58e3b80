import { getLatestQuoteExpiry } from '@aurelane/domain/quote';

import { fetchOfferedQuotes, requireQuoteAndRequest, updateQuote, updateRequest } from './bookingRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

function closeQuote({ firestore, getCurrentTime }, userId, quoteId, fields) {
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
    const quotesExpireAt = getLatestQuoteExpiry(otherQuotes);
    // Staff who withdraw the last open quote owe the client another answer.
    const isBackWithStaff = fields.closeReason === 'withdrawn' && (quotesExpireAt ?? 0) <= getCurrentTime();
    updateRequest(transaction, request, {
      offeredQuoteIds: otherQuotes.map(({ id }) => id),
      quotesExpireAt,
      ...(isBackWithStaff && {
        status: 'submitted',
        staffActionRequestedAt: request.staffActionRequestedAt ?? getCurrentTime(),
      }),
    });
  });
}

export function declineQuote(dependencies, caller, { quoteId }) {
  return closeQuote(dependencies, caller.userId, quoteId, { status: 'declined', closeReason: 'declined' });
}

export function withdrawQuote(dependencies, _caller, { userId, quoteId }) {
  return closeQuote(dependencies, userId, quoteId, { status: 'expired', closeReason: 'withdrawn' });
}
