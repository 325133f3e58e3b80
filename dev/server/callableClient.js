import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID, TEST_ACCOUNTS } from './environment.js';

/** Signs in as `account`, and returns `callFunction(name, input)`, which calls the Functions emulator over HTTP. */
export async function createCallableClient({ email }) {
  const app = initializeApp({ apiKey: 'demo-api-key', projectId: PROJECT_ID }, email);
  connectAuthEmulator(getAuth(app), `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(getFunctions(app), LOOPBACK_HOST, EMULATOR_PORTS.functions);
  await signInWithEmailAndPassword(getAuth(app), email, TEST_ACCOUNTS.password);
  return async (name, input) => (await httpsCallable(getFunctions(app), name)(input)).data;
}
