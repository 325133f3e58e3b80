import { requireAircraft, updateAircraft } from './aircraftRecords.js';
import { runTransaction } from '../core/transaction.js';

/** Each save is a new version. The server numbers it, so saves that were queued offline never collide. */
export async function savePreferenceSheet({ firestore, getCurrentTime }, { userId }, { sheetId, aircraftId, fields }) {
  await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(userId, 'preferenceSheets', sheetId);
    const [existingSheet, aircraft] = await Promise.all([
      transaction.fetchRecord(reference),
      requireAircraft(transaction, userId, aircraftId),
    ]);
    if (!existingSheet) {
      const version = aircraft.preferenceVersion + 1;
      transaction.setRecord(reference, { aircraftId, version, fields, updatedAt: getCurrentTime() });
      updateAircraft(transaction, aircraft, { preferenceVersion: version, preferencesUpdatedAt: getCurrentTime() });
    }
  });
}
