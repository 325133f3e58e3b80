import { randomUUID } from 'node:crypto';

import { decodeSnapshot } from '@aurelane/domain/storedRecord';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { collection, connectFirestoreEmulator, doc, getDoc, getDocs, getFirestore } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID, TEST_ACCOUNTS } from '../server/environment.js';

/** Runs `action(firestore)` with the web SDK, signed in as `account`, so that the security rules apply. */
export async function runAsAccount({ email, password = TEST_ACCOUNTS.password }, action) {
  const app = initializeApp({ apiKey: 'demo-api-key', projectId: PROJECT_ID }, randomUUID());
  connectAuthEmulator(getAuth(app), `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), LOOPBACK_HOST, EMULATOR_PORTS.firestore);
  try {
    await signInWithEmailAndPassword(getAuth(app), email, password);
    return await action(getFirestore(app));
  } finally {
    await deleteApp(app);
  }
}

export function fetchRecordAs(account, path) {
  return runAsAccount(account, async (firestore) => decodeSnapshot(await getDoc(doc(firestore, path))));
}

export function fetchOwnRecords(account, collectionPath) {
  return runAsAccount(account, async (firestore) =>
    (await getDocs(collection(firestore, 'users', account.userId, collectionPath))).docs.map(decodeSnapshot),
  );
}
