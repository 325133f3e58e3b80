import { assertRequestTransition, requireRequest, updateRequest } from '../booking/bookingRecords.js';
import { runTransaction } from '../core/transaction.js';

function buildFlight(request, quote, { tailNumber }, currentTime) {
  return {
    id: request.id,
    userId: request.userId,
    clientName: request.clientName,
    requestId: request.id,
    paxCount: request.paxCount,
    passengerIds: request.passengerIds,
    notes: request.notes,
    emptyLegId: request.emptyLegId,
    aircraftId: request.aircraftId,
    quoteId: quote.id,
    aircraftType: quote.aircraftType,
    seats: quote.seats,
    priceCents: quote.priceCents,
    currency: quote.currency,
    cardHours: quote.cardHours,
    legs: quote.legs,
    departAt: quote.legs[0].departAt,
    arriveAt: quote.legs.at(-1).arriveAt,
    tailNumber,
    status: 'confirmed',
    portalConfirmed: true,
    createdAt: currentTime,
  };
}

/** A flight has the ID of its request, so a request can never produce two. */
export async function confirmFlight({ firestore, getCurrentTime }, _caller, { userId, requestId, ...details }) {
  await runTransaction(firestore, async (transaction) => {
    const request = await requireRequest(transaction, userId, requestId);
    if (request.status === 'confirmed') {
      return;
    }
    assertRequestTransition(request, 'confirmed');

    const quote = await transaction.requireRecord(transaction.getReference(userId, 'quotes', request.acceptedQuoteId));
    const flight = buildFlight(request, quote, details, getCurrentTime());
    transaction.setRecord(transaction.getReference(userId, 'flights', flight.id), flight);
    updateRequest(transaction, request, { status: 'confirmed', staffActionRequestedAt: null });
  });
  return { flightId: requestId };
}
