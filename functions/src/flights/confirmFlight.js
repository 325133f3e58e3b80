import { formatTripLabel } from '@aurelane/domain/legFormat';

import { renderQuoteInvoice } from './invoice.js';
import { bookAircraft } from '../aircraft/flightBookings.js';
import { assertRequestTransition, requireRequest, updateRequest } from '../booking/bookingRecords.js';
import { getUserCollection, requireRecord } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';
import { runTransactionWithPdf } from '../documents/issuedPdfs.js';
import { notifyUser } from '../notifications/notifyUser.js';

function buildFlight(request, quote, { tailNumber, crew, legs: legFbos }, currentTime) {
  const { id, userId, clientName, notes, emptyLegId, aircraftId } = request;
  const { aircraftType, seats, priceCents, currency, cardHours, cardHourRows } = quote;
  const legs = quote.legs.map((leg, legIndex) => ({
    ...leg,
    departureFbo: legFbos[legIndex]?.departureFbo ?? null,
    arrivalFbo: legFbos[legIndex]?.arrivalFbo ?? null,
    previous: {},
  }));
  return {
    id,
    userId,
    clientName,
    notes,
    emptyLegId,
    aircraftId,
    aircraftType,
    seats,
    priceCents,
    currency,
    cardHours,
    cardHourRows,
    requestId: id,
    quoteId: quote.id,
    legs,
    departAt: legs[0].departAt,
    arriveAt: legs.at(-1).arriveAt,
    tailNumber,
    crew,
    previous: {},
    revision: 0,
    status: 'confirmed',
    portalConfirmed: true,
    createdAt: currentTime,
  };
}

/** Returns false if a simultaneous call has already created the flight. */
async function saveFlight(transaction, flight) {
  const request = await requireRequest(transaction, flight.userId, flight.requestId);
  if (request.status === 'confirmed') {
    return false;
  }
  assertRequestTransition(request, 'confirmed');
  await bookAircraft(transaction, flight);
  // The client can change the passengers until this transaction commits.
  const { paxCount, passengerIds } = request;
  transaction.setRecord(transaction.getReference(flight.userId, 'flights', flight.id), {
    ...flight,
    paxCount,
    passengerIds,
  });
  updateRequest(transaction, request, { status: 'confirmed', staffActionRequestedAt: null });
  return true;
}

async function createFlight(dependencies, request, details) {
  const { firestore, getCurrentTime } = dependencies;
  // An accepted quote never changes, so the invoice can be rendered before the transaction.
  const quote = await requireRecord(
    getUserCollection(firestore, request.userId, 'quotes').doc(request.acceptedQuoteId),
  );
  const invoice = await renderQuoteInvoice(dependencies, quote);
  const flight = { ...buildFlight(request, quote, details, getCurrentTime()), invoiceId: invoice?.document.id ?? null };

  if (!invoice) {
    await runTransaction(firestore, (transaction) => saveFlight(transaction, flight));
    return;
  }
  await runTransactionWithPdf(dependencies, request.userId, invoice.pdf, async (transaction, attachPdf) => {
    if (await saveFlight(transaction, flight)) {
      attachPdf(invoice.document);
    }
  });
}

/** A flight has the ID of its request, so a request can never produce two. */
export async function confirmFlight(dependencies, _caller, { userId, requestId, ...details }) {
  const request = await requireRecord(
    getUserCollection(dependencies.firestore, userId, 'flightRequests').doc(requestId),
  );
  if (request.status !== 'confirmed') {
    assertRequestTransition(request, 'confirmed');
    await createFlight(dependencies, request, details);
  }
  await notifyUser(dependencies, userId, {
    type: 'flightConfirmed',
    recordId: requestId,
    body: formatTripLabel(request.legs),
  });
  return { flightId: requestId };
}
