import { decodeSnapshot } from '@aurelane/domain/storedRecord';

export function getUserReference(firestore, userId) {
  return firestore.collection('users').doc(userId);
}

/** Ownership is the path, so another user's record ID is not found in this collection. */
export function getUserCollection(firestore, userId, collectionName) {
  return getUserReference(firestore, userId).collection(collectionName);
}

export async function fetchRecord(reference) {
  return decodeSnapshot(await reference.get());
}

export async function fetchRecords(query) {
  return (await query.get()).docs.map(decodeSnapshot);
}
