import { getAirport } from '@aurelane/domain/airports';
import { isDepartureTooSoon } from '@aurelane/domain/flightRequest';
import { formatTripLabel } from '@aurelane/domain/legFormat';
import { formatPrice } from '@aurelane/domain/money';

import { getEmptyLegReference } from './emptyLegAvailability.js';
import { buildRequestLeg, buildScheduledLegs } from '../booking/storedLegs.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
import { notifyMembers } from '../notifications/notifyUser.js';

function buildEmptyLeg({ leg: legInput, flightMinutes, ...offer }, currentTime) {
  const [leg] = buildScheduledLegs([buildRequestLeg(legInput)], [flightMinutes]);
  // A leg that stayed listed inside the notice period could not be requested.
  if (offer.expiresAt <= currentTime || isDepartureTooSoon(leg.departAt, offer.expiresAt)) {
    throw createRefusal(
      'empty-leg-expiry-out-of-range',
      `expiresAt must be after ${currentTime} and 2 hours before ${leg.departAt}, received ${offer.expiresAt}`,
    );
  }
  const regions = [...new Set([leg.fromIdent, leg.toIdent].map((ident) => getAirport(ident).continent))];
  return { ...leg, ...offer, regions, status: 'available', createdAt: currentTime };
}

export async function publishEmptyLeg({ firestore, getCurrentTime }, _caller, { emptyLegId, ...input }) {
  await runTransaction(firestore, async (transaction) => {
    const reference = getEmptyLegReference(firestore, emptyLegId);
    if (!(await transaction.fetchRecord(reference))) {
      transaction.setRecord(reference, buildEmptyLeg(input, getCurrentTime()));
    }
  });
  return { emptyLegId };
}

/** Runs as a trigger, so that the staff call does not take longer as the membership grows. */
export function handleEmptyLegCreated(dependencies, emptyLeg) {
  const body = `${formatTripLabel([emptyLeg])}, for ${formatPrice(emptyLeg.priceCents, emptyLeg.currency)}`;
  return notifyMembers(dependencies, { type: 'emptyLeg', recordId: emptyLeg.id, body }, emptyLeg.createdAt);
}
