import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID, TEST_ACCOUNTS } from './environment.js';

async function createSignedInApp({ email }) {
  const app = initializeApp({ apiKey: 'demo-api-key', projectId: PROJECT_ID }, randomUUID());
  connectAuthEmulator(getAuth(app), `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(getFunctions(app), LOOPBACK_HOST, EMULATOR_PORTS.functions);
  await signInWithEmailAndPassword(getAuth(app), email, TEST_ACCOUNTS.password);
  return app;
}

export async function fetchIdToken(account) {
  return getAuth(await createSignedInApp(account)).currentUser.getIdToken();
}

/** Signs in as `account`, and returns `callFunction(name, input)`, which calls the Functions emulator over HTTP. */
export async function createCallableClient(account) {
  const app = await createSignedInApp(account);
  return async (name, input) => (await httpsCallable(getFunctions(app), name)(input)).data;
}
