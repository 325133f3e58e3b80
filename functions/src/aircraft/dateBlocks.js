import { buildWholeDayPeriod } from '@aurelane/domain/aircraftSchedule';
import { convertInstantToLocalDate } from '@aurelane/domain/localTime';

import { assertAircraftFree, requireAircraft } from './aircraftRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

export async function blockAircraftDates(
  { firestore, getCurrentTime },
  { userId },
  { bookingId, aircraftId, startDate, endDate },
) {
  await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(userId, 'aircraftBookings', bookingId);
    const [existingBlock, aircraft] = await Promise.all([
      transaction.fetchRecord(reference),
      requireAircraft(transaction, userId, aircraftId),
    ]);
    if (existingBlock) {
      return;
    }
    if (startDate < convertInstantToLocalDate(getCurrentTime(), aircraft.timeZone)) {
      throw createRefusal('date-in-past', `startDate ${startDate} is in the past`);
    }
    const period = buildWholeDayPeriod(startDate, endDate, aircraft.timeZone);
    await assertAircraftFree(transaction, aircraft, period);
    transaction.setRecord(reference, { ...period, kind: 'block', aircraftId, ownerId: userId });
  });
}

export async function releaseAircraftDates({ firestore }, { userId }, { bookingId }) {
  await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(userId, 'aircraftBookings', bookingId);
    if ((await transaction.fetchRecord(reference))?.kind === 'block') {
      transaction.deleteRecord(reference);
    }
  });
}
