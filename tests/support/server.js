import { setTimeout as sleep } from 'node:timers/promises';

import './emulators';
import { gateWrite } from './listenerGate';
import { requireNative } from './requireNative';

const { getDevDependencies } = requireNative('./dev/server/devDependencies.js');
const { fetchRecord, fetchRecords } = requireNative('./functions/src/core/records.js');
const { encodeFields } = requireNative('@aurelane/domain/storedRecord');

export const invokeOperation = gateWrite(requireNative('./dev/server/invokeOperation.js').invokeOperation);
export const invokeAt = gateWrite(requireNative('./dev/server/seed/invokeAt.js').invokeAt);
export const dependencies = getDevDependencies();

export function fetchDocument(path) {
  return fetchRecord(dependencies.firestore.doc(path));
}

export function fetchUserRecord({ userId }, collectionName, recordId) {
  return fetchDocument(`users/${userId}/${collectionName}/${recordId}`);
}

export function fetchUserRecords({ userId }, collectionName) {
  return fetchRecords(dependencies.firestore.collection(`users/${userId}/${collectionName}`));
}

/** Returns the user document and the records of each collection under it. */
export async function fetchAccountData({ userId }) {
  const reference = dependencies.firestore.doc(`users/${userId}`);
  const collections = await reference.listCollections();
  return (await Promise.all([fetchRecord(reference), ...collections.map(fetchRecords)])).flat();
}

export function fetchMatchingRecords(collectionName, field, value) {
  return fetchRecords(dependencies.firestore.collection(collectionName).where(field, '==', value));
}

/** Writes fields that no operation would, to set up a state such as an expired record. */
export const writeDocument = gateWrite((path, fields) =>
  dependencies.firestore.doc(path).set(encodeFields(fields), { merge: true }),
);

/** Returns the mail that the local SMTP server received for `email`, oldest first. */
export async function fetchMail(email) {
  const mail = await fetchMatchingRecords('receivedMail', 'to', email);
  return mail.sort((first, second) => first.receivedAt - second.receivedAt);
}

export async function fetchLoginCode(email) {
  return (await fetchMail(email)).at(-1).text.match(/\d{6}/)[0];
}

export function expectRefusal(promise, reason) {
  return expect(promise).rejects.toMatchObject({ details: { reason } });
}

/** Polls `predicate` until it resolves with a truthy value, and returns that value. */
export async function waitUntil(predicate, timeoutMs = 60_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await predicate();
    if (value) {
      return value;
    }
    await sleep(100);
  }
  throw new Error(`predicate was not met within timeoutMs ${timeoutMs}: ${predicate}`);
}

/** A trigger creates the notifications of messages and empty legs, after their operation has returned. */
export function waitForNotification(account, type) {
  return waitUntil(async () =>
    (await fetchUserRecords(account, 'notifications')).find((record) => record.type === type),
  );
}
