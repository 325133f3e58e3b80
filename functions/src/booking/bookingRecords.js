import { canChangeRequestStatus } from '@aurelane/domain/requestStatus';

import { createRefusal } from '../core/errors.js';

export function requireRequest(transaction, userId, requestId) {
  return transaction.requireRecord(transaction.getReference(userId, 'flightRequests', requestId));
}

/** `needsStaffAction` mirrors `staffActionRequestedAt`, so the staff queue can filter on it and sort by departure. */
export function updateRequest(transaction, request, fields) {
  const needsStaffAction = { ...request, ...fields }.staffActionRequestedAt !== null;
  transaction.updateRecord(transaction.getReference(request.userId, 'flightRequests', request.id), {
    ...fields,
    needsStaffAction,
  });
}

export function assertRequestTransition(request, nextStatus) {
  if (!canChangeRequestStatus(request, nextStatus)) {
    throw createRefusal(
      'request-status-changed',
      `Request ${request.id} cannot change from status ${request.status} to ${nextStatus}`,
    );
  }
}

export function requireQuote(transaction, userId, quoteId) {
  return transaction.requireRecord(transaction.getReference(userId, 'quotes', quoteId));
}

export async function requireQuoteAndRequest(transaction, userId, quoteId) {
  const quote = await requireQuote(transaction, userId, quoteId);
  return { quote, request: await requireRequest(transaction, userId, quote.requestId) };
}

export function updateQuote(transaction, quote, fields) {
  transaction.updateRecord(transaction.getReference(quote.userId, 'quotes', quote.id), fields);
}

/** Returns the request's quotes whose stored status is "offered", including those past `expiresAt`. */
export function fetchOfferedQuotes(transaction, { userId, offeredQuoteIds }) {
  return Promise.all(offeredQuoteIds.map((quoteId) => requireQuote(transaction, userId, quoteId)));
}
