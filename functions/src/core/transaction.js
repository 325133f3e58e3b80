import { decodeSnapshot, encodeFields } from '@aurelane/domain/storedRecord';
import DataLoader from 'dataloader';

import { assertRecordExists, getUserCollection } from './records.js';

function createRecordTransaction(firestore, firestoreTransaction, pendingWrites) {
  // Simultaneous reads share one request, and a record that several steps need is read once.
  const snapshotLoader = new DataLoader((references) => firestoreTransaction.getAll(...references), {
    cacheKeyFn: (reference) => reference.path,
  });
  const fetchRecord = async (reference) => decodeSnapshot(await snapshotLoader.load(reference));

  return {
    firestore,
    getCollection: (userId, collectionName) => getUserCollection(firestore, userId, collectionName),
    getReference: (userId, collectionName, recordId) =>
      getUserCollection(firestore, userId, collectionName).doc(recordId),
    fetchRecord,
    fetchRecords: async (query) => (await firestoreTransaction.get(query)).docs.map(decodeSnapshot),
    countRecords: async (query) => (await firestoreTransaction.get(query.count())).data().count,
    requireRecord: async (reference) => assertRecordExists(await fetchRecord(reference), reference),
    setRecord(reference, fields) {
      pendingWrites.push(() => firestoreTransaction.set(reference, encodeFields(fields)));
    },
    updateRecord(reference, fields) {
      pendingWrites.push(() => firestoreTransaction.update(reference, encodeFields(fields)));
    },
    deleteRecord(reference) {
      pendingWrites.push(() => firestoreTransaction.delete(reference));
    },
  };
}

/**
 * Runs `callback` in a Firestore transaction that reads and writes plain records.
 *
 * Firestore rejects a read after a write, so writes are buffered until `callback` returns. That lets steps from
 * several features share one transaction, but a read never sees a buffered write. `callback` may run more than once,
 * and must have no other side effect.
 */
export function runTransaction(firestore, callback) {
  return firestore.runTransaction(async (firestoreTransaction) => {
    const pendingWrites = [];
    const result = await callback(createRecordTransaction(firestore, firestoreTransaction, pendingWrites));
    pendingWrites.forEach((applyWrite) => applyWrite());
    return result;
  });
}
