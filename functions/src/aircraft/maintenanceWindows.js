import { buildEventPeriod } from '@aurelane/domain/aircraftSchedule';
import { convertLocalTimeToInstant } from '@aurelane/domain/localTime';

import { assertAircraftFree, requireAircraft } from './aircraftRecords.js';
import { assertExistingLocalTime } from '../booking/storedLegs.js';
import { getUserCollection } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';

/** Maintenance may overlap other maintenance and an owner's blocked dates, but a flight must be moved first. */
export async function saveMaintenanceWindow({ firestore }, _caller, { userId, windowId, ...fields }) {
  await runTransaction(firestore, async (transaction) => {
    const aircraft = await requireAircraft(transaction, userId, fields.aircraftId);
    const [start, end] = [fields.startLocalTime, fields.endLocalTime].map((localTime) => {
      assertExistingLocalTime(localTime, aircraft.timeZone);
      return convertLocalTimeToInstant(localTime, aircraft.timeZone);
    });
    const period = buildEventPeriod(start, end, aircraft.timeZone);
    await assertAircraftFree(transaction, aircraft, period, (event) => ['maintenance', 'block'].includes(event.kind));
    transaction.setRecord(transaction.getReference(userId, 'maintenanceWindows', windowId), {
      ...fields,
      ...period,
      kind: 'maintenance',
    });
  });
}

export async function deleteMaintenanceWindow({ firestore }, _caller, { userId, windowId }) {
  await getUserCollection(firestore, userId, 'maintenanceWindows').doc(windowId).delete();
}
