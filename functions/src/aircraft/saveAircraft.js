import { buildTailKey, sumAircraftHours } from '@aurelane/domain/aircraft';
import { getAirport } from '@aurelane/domain/airports';

import { fetchAircraftByTail } from './aircraftRecords.js';
import { createRefusal } from '../core/errors.js';
import { getUserReference } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';

export async function saveAircraft({ firestore }, _caller, { userId, aircraftId, ...fields }) {
  await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(userId, 'aircraft', aircraftId);
    const [owner, existingAircraft, aircraftWithTail] = await Promise.all([
      transaction.requireRecord(getUserReference(firestore, userId)),
      transaction.fetchRecord(reference),
      fetchAircraftByTail(transaction, fields.tailNumber),
    ]);
    if (!owner.roles.includes('owner')) {
      throw createRefusal('not-an-owner', `User ${userId} lacks the owner role`);
    }
    if (aircraftWithTail && (aircraftWithTail.id !== aircraftId || aircraftWithTail.ownerId !== userId)) {
      throw createRefusal(
        'tail-number-exists',
        `tailNumber ${fields.tailNumber} belongs to aircraft ${aircraftWithTail.id}`,
      );
    }

    const aircraft = {
      hoursByMonth: {},
      preferenceVersion: 0,
      ...existingAircraft,
      ...fields,
      ownerId: userId,
      clientName: owner.name,
      tailKey: buildTailKey(fields.tailNumber),
      timeZone: getAirport(fields.homeIdent).timeZone,
    };
    transaction.setRecord(reference, { ...aircraft, ...sumAircraftHours(aircraft) });
  });
  return { aircraftId };
}
