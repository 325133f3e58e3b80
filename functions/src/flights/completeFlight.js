import { isLegFlown } from '@aurelane/domain/flight';

import { assertFlightConfirmed, requireFlight, updateFlightRecord } from './flightRecords.js';
import { recordAircraftFlight } from '../aircraft/flightBookings.js';
import { assertMinutesPerLeg } from '../booking/storedLegs.js';
import { debitCardHours } from '../cards/tripHours.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

// Completion debits the card and cannot be undone.
function assertLegsDeparted(legs, currentTime) {
  const { departAt } = legs.findLast(isLegFlown);
  if (departAt > currentTime) {
    throw createRefusal(
      'flight-not-departed',
      `departAt of a flown leg must be at most ${currentTime}, is ${departAt}`,
    );
  }
}

export async function completeFlight({ firestore, getCurrentTime }, _caller, { userId, flightId, actualMinutes }) {
  await runTransaction(firestore, async (transaction) => {
    const flight = await requireFlight(transaction, userId, flightId);
    if (flight.status === 'completed') {
      return;
    }
    assertFlightConfirmed(flight);
    assertMinutesPerLeg(flight.legs, actualMinutes);
    const legs = flight.legs.map((leg, legIndex) => ({ ...leg, actualMinutes: actualMinutes[legIndex] }));
    assertLegsDeparted(legs, getCurrentTime());

    await Promise.all([
      debitCardHours(transaction, flight, getCurrentTime()),
      recordAircraftFlight(transaction, { ...flight, legs }),
    ]);
    updateFlightRecord(transaction, flight, { status: 'completed', legs, completedAt: getCurrentTime() });
  });
}
