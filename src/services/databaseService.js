import { decodeSnapshot, encodeFields } from '@aurelane/domain/storedRecord';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { createReasonError } from '../utils/reasonError';

function buildTarget(firestore, { path, id, filters = [], order = [], pageSize }) {
  if (id) {
    return doc(firestore, path, id);
  }
  return query(
    collection(firestore, path),
    ...filters.map(([field, operator, value]) => where(field, operator, encodeFields({ [field]: value })[field])),
    ...order.map(([field, direction]) => orderBy(field, direction)),
    limit(pageSize),
  );
}

/** A query is `{ path, id }` for one record, or `{ path, filters, order, pageSize }` for a list. */
export function createDatabaseService({ firestore }) {
  const pendingCreatePaths = new Set();

  // The SDK lists a new record before the server has it. Until then it is the mutation queue that shows it.
  function decodeRecords(snapshot) {
    const isConfirmed = ({ metadata, ref }) => !(metadata.hasPendingWrites && pendingCreatePaths.has(ref.path));
    return (snapshot.docs ?? [snapshot]).filter(isConfirmed).map(decodeSnapshot).filter(Boolean);
  }

  // After updateDoc on a record that the SDK has not loaded, its listeners report the record as missing. A transaction
  // bypasses the SDK's cache. The mutation queue does the retrying.
  function commitUpdate(reference, fields) {
    return runTransaction(firestore, async (transaction) => transaction.update(reference, fields), { maxAttempts: 1 });
  }

  // The rules deny a repeated write, so a denial is a refusal only if the record does not already show the change.
  async function writeOnce(path, write, isAlreadyApplied) {
    const reference = doc(firestore, path);
    try {
      await write(reference);
    } catch (error) {
      if (error.code !== 'permission-denied') {
        throw error;
      }
      if (!isAlreadyApplied(decodeSnapshot(await getDocFromServer(reference)))) {
        throw createReasonError('write-denied', `The rules denied a write to ${path}`);
      }
    }
  }

  return {
    async fetchRecords(recordQuery) {
      const target = buildTarget(firestore, recordQuery);
      return decodeRecords(await (recordQuery.id ? getDocFromServer(target) : getDocsFromServer(target)));
    },

    /** The server sets the field `timeFieldName` to its own time. */
    createRecord(path, fields, timeFieldName) {
      pendingCreatePaths.add(path);
      const setFields = (reference) => setDoc(reference, { ...fields, [timeFieldName]: serverTimestamp() });
      return writeOnce(path, setFields, (record) => record !== null).finally(() => pendingCreatePaths.delete(path));
    },

    updateRecord: (path, fields) =>
      writeOnce(
        path,
        (reference) => commitUpdate(reference, fields),
        () => false,
      ),

    setReadAt: (path) =>
      writeOnce(
        path,
        (reference) => commitUpdate(reference, { readAt: serverTimestamp() }),
        (record) => record?.readAt !== null,
      ),

    /** Calls `onRecords` only with results that the server confirmed. Returns the unsubscribe function. */
    subscribeToQuery(recordQuery, { onRecords, onDisconnect, onError }) {
      const handleSnapshot = (snapshot) => {
        // An offline listener raises no error, and delivers an empty snapshot from the SDK's memory cache.
        if (snapshot.metadata.fromCache) {
          onDisconnect();
        } else {
          onRecords(decodeRecords(snapshot));
        }
      };
      return onSnapshot(buildTarget(firestore, recordQuery), { includeMetadataChanges: true }, handleSnapshot, onError);
    },
  };
}
