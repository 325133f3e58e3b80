import { assertFlightConfirmed, requireFlight, updateFlightRecord } from './flightRecords.js';
import { addAircraftHours } from '../aircraft/flightBookings.js';
import { assertMinutesPerLeg } from '../booking/storedLegs.js';
import { debitCardHours } from '../cards/tripHours.js';
import { runTransaction } from '../core/transaction.js';

export async function completeFlight({ firestore, getCurrentTime }, _caller, { userId, flightId, actualMinutes }) {
  await runTransaction(firestore, async (transaction) => {
    const flight = await requireFlight(transaction, userId, flightId);
    if (flight.status === 'completed') {
      return;
    }
    assertFlightConfirmed(flight);
    assertMinutesPerLeg(flight.legs, actualMinutes);

    const legs = flight.legs.map((leg, legIndex) => ({ ...leg, actualMinutes: actualMinutes[legIndex] }));
    await Promise.all([
      debitCardHours(transaction, flight, getCurrentTime()),
      addAircraftHours(transaction, { ...flight, legs }),
    ]);
    updateFlightRecord(transaction, flight, { status: 'completed', legs, completedAt: getCurrentTime() });
  });
}
