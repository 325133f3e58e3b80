import { CUSTOMER_ROLES, hasAnyRole } from '@aurelane/domain/roles';

import { buildQuote } from './buildQuote.js';
import { assertRepeatedInput, buildRequest } from './buildRequest.js';
import { reserveTrip } from './tripReservation.js';
import { createRefusal } from '../core/errors.js';
import { getUserReference } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';

/**
 * Records a booking that was agreed by phone as a request with an accepted quote, ready for `confirmFlight`. The
 * two-hour notice period does not apply.
 */
export async function createStaffBooking(
  { firestore, getCurrentTime },
  _caller,
  { userId, request: input, quote: terms },
) {
  const { requestId } = input;
  await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(userId, 'flightRequests', requestId);
    const [existingRequest, account] = await Promise.all([
      transaction.fetchRecord(reference),
      transaction.requireRecord(getUserReference(firestore, userId)),
    ]);
    if (existingRequest) {
      assertRepeatedInput(existingRequest, input);
      return;
    }
    if (account.status !== 'active' || !hasAnyRole(account.roles, CUSTOMER_ROLES)) {
      throw createRefusal(
        'not-an-active-client',
        `User ${userId} has status ${account.status} and roles [${account.roles}]`,
      );
    }

    const currentTime = getCurrentTime();
    const request = await buildRequest(transaction, { ...account, userId }, input, currentTime);
    if (request.departAt <= currentTime) {
      throw createRefusal('date-in-past', `departAt ${request.departAt} is in the past`);
    }
    const quote = await buildQuote(transaction, request, terms, currentTime);
    await reserveTrip(transaction, request, quote, currentTime);
    transaction.setRecord(transaction.getReference(userId, 'quotes', requestId), {
      ...quote,
      status: 'accepted',
      expiresAt: request.departAt,
      acceptedAt: currentTime,
    });
    transaction.setRecord(reference, { ...request, status: 'accepted', acceptedQuoteId: requestId });
  });
  return { requestId };
}
