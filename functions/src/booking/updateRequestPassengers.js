import { formatTripLabel } from '@aurelane/domain/legFormat';
import { isSameManifest } from '@aurelane/domain/manifest';
import { isRequestOpen } from '@aurelane/domain/requestStatus';

import { fetchOfferedQuotes, requireQuote, requireRequest, updateRequest } from './bookingRecords.js';
import { assertEnoughSeats } from './storedLegs.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
import { getEmptyLegReference } from '../emptyLegs/emptyLegAvailability.js';
import { mailOperations } from '../notifications/mailOperations.js';
import { assertPassengersExist } from '../passengers/assertPassengersExist.js';

/** Returns the seats of the smallest aircraft that `request` could still be flown on, or Infinity if it has none yet. */
async function fetchSeatLimit(transaction, request) {
  const { userId, acceptedQuoteId, emptyLegId } = request;
  const offers = await Promise.all([
    fetchOfferedQuotes(transaction, request),
    acceptedQuoteId && requireQuote(transaction, userId, acceptedQuoteId),
    emptyLegId && transaction.requireRecord(getEmptyLegReference(transaction.firestore, emptyLegId)),
  ]);
  return Math.min(
    ...offers
      .flat()
      .filter(Boolean)
      .map(({ seats }) => seats),
  );
}

export async function updateRequestPassengers(dependencies, caller, { requestId, ...manifest }) {
  const changedRequest = await runTransaction(dependencies.firestore, async (transaction) => {
    const request = await requireRequest(transaction, caller.userId, requestId);
    if (isSameManifest(request, manifest)) {
      return null;
    }
    if (!isRequestOpen(request)) {
      throw createRefusal('request-status-changed', `Request ${requestId} has status ${request.status}`);
    }

    assertEnoughSeats(await fetchSeatLimit(transaction, request), manifest.paxCount);
    await assertPassengersExist(transaction, caller.userId, manifest.passengerIds);
    updateRequest(transaction, request, manifest);
    return request;
  });

  if (changedRequest) {
    await mailOperations(
      dependencies,
      `${caller.name} changed the passengers for ${formatTripLabel(changedRequest.legs)}`,
    );
  }
}
