import { formatTripLabel } from '@aurelane/domain/legFormat';

import { assertRequestTransition, requireRequest, updateRequest } from './bookingRecords.js';
import { buildQuote } from './buildQuote.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
import { requireAvailableLeg } from '../emptyLegs/emptyLegAvailability.js';
import { notifyUser } from '../notifications/notifyUser.js';

export async function issueQuote(dependencies, _caller, { userId, requestId, quoteId, expiresAt, ...terms }) {
  const { firestore, getCurrentTime } = dependencies;
  const { legs } = await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(userId, 'quotes', quoteId);
    const [existingQuote, request] = await Promise.all([
      transaction.fetchRecord(reference),
      requireRequest(transaction, userId, requestId),
    ]);
    if (existingQuote) {
      return request;
    }
    assertRequestTransition(request, 'quoted');
    const currentTime = getCurrentTime();
    if (expiresAt <= currentTime || expiresAt > request.departAt) {
      throw createRefusal(
        'quote-expiry-out-of-range',
        `expiresAt must be after ${currentTime} and at most ${request.departAt}, received ${expiresAt}`,
      );
    }

    const emptyLeg = request.emptyLegId && (await requireAvailableLeg(transaction, request.emptyLegId, currentTime));
    const quote = {
      ...(await buildQuote(transaction, request, terms, currentTime)),
      status: 'offered',
      // An empty leg cannot be taken after its listing ends.
      expiresAt: emptyLeg ? Math.min(expiresAt, emptyLeg.expiresAt) : expiresAt,
    };

    transaction.setRecord(reference, quote);
    updateRequest(transaction, request, {
      status: 'quoted',
      offeredQuoteIds: [...request.offeredQuoteIds, quoteId],
      quotesExpireAt: Math.max(request.quotesExpireAt ?? 0, quote.expiresAt),
      staffActionRequestedAt: null,
    });
    return request;
  });
  await notifyUser(dependencies, userId, {
    type: 'quote',
    eventId: quoteId,
    recordId: requestId,
    body: `${terms.aircraftType} for ${formatTripLabel(legs)}`,
  });
  return { quoteId };
}
