import { assertRequestTransition, requireRequest, updateRequest } from './bookingRecords.js';
import { buildScheduledLegs } from './storedLegs.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

function assertQuoteFitsRequest({ expiresAt, seats }, request, currentTime) {
  if (expiresAt <= currentTime || expiresAt > request.departAt) {
    throw createRefusal(
      'quote-expiry-out-of-range',
      `expiresAt must be after ${currentTime} and at most ${request.departAt}, received ${expiresAt}`,
    );
  }
  if (seats < request.paxCount) {
    throw createRefusal('too-few-seats', `seats must be at least ${request.paxCount}, received ${seats}`);
  }
}

export async function issueQuote({ firestore, getCurrentTime }, _caller, { quoteId, flightMinutes, ...terms }) {
  await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(terms.userId, 'quotes', quoteId);
    const [existingQuote, request] = await Promise.all([
      transaction.fetchRecord(reference),
      requireRequest(transaction, terms.userId, terms.requestId),
    ]);
    if (existingQuote) {
      return;
    }
    assertRequestTransition(request, 'quoted');
    assertQuoteFitsRequest(terms, request, getCurrentTime());

    transaction.setRecord(reference, {
      ...terms,
      legs: buildScheduledLegs(request.legs, flightMinutes),
      status: 'offered',
      closeReason: null,
      renewalRequestedAt: null,
      createdAt: getCurrentTime(),
    });
    updateRequest(transaction, request, {
      status: 'quoted',
      quotesExpireAt: Math.max(request.quotesExpireAt ?? 0, terms.expiresAt),
      staffActionRequestedAt: null,
    });
  });
  return { quoteId };
}
