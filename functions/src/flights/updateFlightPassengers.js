import { canChangePassengers } from '@aurelane/domain/flight';
import { formatTripLabel } from '@aurelane/domain/legFormat';
import { isSameManifest } from '@aurelane/domain/manifest';

import { requireFlight, updateFlightRecord } from './flightRecords.js';
import { assertEnoughSeats } from '../booking/storedLegs.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
import { mailOperations } from '../notifications/mailOperations.js';
import { assertPassengersExist } from '../passengers/assertPassengersExist.js';

export async function updateFlightPassengers(dependencies, caller, { flightId, paxCount, passengerIds }) {
  const { firestore, getCurrentTime } = dependencies;
  const changedFlight = await runTransaction(firestore, async (transaction) => {
    const flight = await requireFlight(transaction, caller.userId, flightId);
    if (isSameManifest(flight, { paxCount, passengerIds })) {
      return null;
    }
    if (!canChangePassengers(flight, getCurrentTime())) {
      throw createRefusal(
        'flight-closed',
        `Flight ${flightId} has status ${flight.status} and departAt ${flight.departAt}`,
      );
    }
    assertEnoughSeats(flight.seats, paxCount);
    await assertPassengersExist(transaction, caller.userId, passengerIds);
    updateFlightRecord(transaction, flight, { paxCount, passengerIds, passengersChangedAt: getCurrentTime() });
    return flight;
  });
  if (changedFlight) {
    await mailOperations(
      dependencies,
      `${caller.name} changed the passengers for ${formatTripLabel(changedFlight.legs)}`,
    );
  }
}
