import { assertFlightConfirmed, requireFlight, updateFlightRecord } from './flightRecords.js';
import { runTransaction } from '../core/transaction.js';

export async function cancelFlight({ firestore, getCurrentTime }, _caller, { userId, flightId, reason }) {
  await runTransaction(firestore, async (transaction) => {
    const flight = await requireFlight(transaction, userId, flightId);
    if (flight.status === 'cancelled') {
      return;
    }
    assertFlightConfirmed(flight);

    updateFlightRecord(transaction, flight, {
      status: 'cancelled',
      cancelReason: reason,
      cancelledAt: getCurrentTime(),
    });
    // The request would otherwise still read "Confirmed" in the requests list.
    transaction.updateRecord(transaction.getReference(userId, 'flightRequests', flight.requestId), {
      status: 'cancelled',
    });
  });
}
