import { decodeSnapshot, encodeFields } from '@aurelane/domain/storedRecord';
import { collection, doc, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';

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

function decodeRecords(snapshot) {
  return (snapshot.docs ?? [snapshot]).map(decodeSnapshot).filter(Boolean);
}

/** A query is `{ path, id }` for one record, or `{ path, filters, order, pageSize }` for a list. */
export function createDatabaseService({ firestore }) {
  return {
    /** Calls `onRecords` only with results that the server confirmed. Returns the unsubscribe function. */
    subscribeToQuery(recordQuery, { onRecords, onDisconnect, onError }) {
      const handleSnapshot = (snapshot) => {
        // An offline listener raises no error, and delivers an empty snapshot from the SDK's memory cache.
        if (snapshot.metadata.fromCache) {
          onDisconnect();
        } else if (!snapshot.metadata.hasPendingWrites) {
          onRecords(decodeRecords(snapshot));
        }
      };
      return onSnapshot(buildTarget(firestore, recordQuery), { includeMetadataChanges: true }, handleSnapshot, onError);
    },
  };
}
