import { assertEnoughSeats, buildScheduledLegs } from './storedLegs.js';
import { buildCardHourRows } from '../cards/tripHours.js';
import { createRefusal } from '../core/errors.js';

function assertPricingFitsRequest({ priceCents, cardHours }, request) {
  if (request.aircraftId === null && priceCents === null) {
    throw createRefusal('price-required', `priceCents must not be null for request ${request.id}`);
  }
  if (request.aircraftId !== null && (priceCents !== null || cardHours !== null)) {
    throw createRefusal(
      'own-aircraft-has-no-price',
      `priceCents and cardHours must be null for aircraftId ${request.aircraftId}`,
    );
  }
}

/** Builds a quote for `request` from input that `quoteTermsSchema` parsed, without its status and expiry. */
export async function buildQuote(transaction, request, { flightMinutes, ...terms }, currentTime) {
  assertEnoughSeats(terms.seats, request.paxCount);
  assertPricingFitsRequest(terms, request);
  const quote = {
    ...terms,
    userId: request.userId,
    requestId: request.id,
    legs: buildScheduledLegs(request.legs, flightMinutes),
    closeReason: null,
    renewalRequestedAt: null,
    createdAt: currentTime,
  };
  return { ...quote, cardHourRows: await buildCardHourRows(transaction, quote) };
}
