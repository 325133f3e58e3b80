import { formatTripLabel } from '@aurelane/domain/legFormat';

import { assertFlightConfirmed, requireFlight, updateFlightRecord } from './flightRecords.js';
import { releaseAircraft } from '../aircraft/flightBookings.js';
import { releaseTrip } from '../booking/tripReservation.js';
import { runTransaction } from '../core/transaction.js';
import { notifyUser } from '../notifications/notifyUser.js';

export async function cancelFlight(dependencies, _caller, { userId, flightId, reason }) {
  const { firestore, getCurrentTime } = dependencies;
  const { legs } = await runTransaction(firestore, async (transaction) => {
    const flight = await requireFlight(transaction, userId, flightId);
    if (flight.status === 'cancelled') {
      return flight;
    }
    assertFlightConfirmed(flight);

    await Promise.all([releaseTrip(transaction, flight), releaseAircraft(transaction, flight)]);
    updateFlightRecord(transaction, flight, {
      status: 'cancelled',
      cancelReason: reason,
      cancelledAt: getCurrentTime(),
    });
    // The request would otherwise still read "Confirmed" in the requests list.
    transaction.updateRecord(transaction.getReference(userId, 'flightRequests', flight.requestId), {
      status: 'cancelled',
    });
    return flight;
  });
  await notifyUser(dependencies, userId, { type: 'flightCancelled', recordId: flightId, body: formatTripLabel(legs) });
}
