import { decodeSnapshot } from '@aurelane/domain/storedRecord';

import { createRefusal } from './errors.js';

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

export function assertRecordExists(record, reference) {
  if (!record) {
    throw createRefusal('not-found', `Record ${reference.path} does not exist`);
  }
  return record;
}

export async function requireRecord(reference) {
  return assertRecordExists(await fetchRecord(reference), reference);
}

export async function fetchRecords(query) {
  return (await query.get()).docs.map(decodeSnapshot);
}
