import { formatTripLabel } from '@aurelane/domain/legFormat';

import { assertRequestTransition, requireRequest, updateRequest } from './bookingRecords.js';
import { buildQuote } from './buildQuote.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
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

    transaction.setRecord(reference, {
      ...(await buildQuote(transaction, request, terms, currentTime)),
      status: 'offered',
      expiresAt,
    });
    updateRequest(transaction, request, {
      status: 'quoted',
      quotesExpireAt: Math.max(request.quotesExpireAt ?? 0, expiresAt),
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
