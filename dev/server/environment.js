import { readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const PROJECT_ID = 'demo-aurelane';
export const LOOPBACK_HOST = '127.0.0.1';

export function readJson(relativePath, reviver) {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8'), reviver);
}

export const TEST_ACCOUNTS = readJson('dev/testAccounts.json');

// Each Jest worker has a backend of its own, on ports that `npm run dev` does not use.
const WORKER_ID = Number(process.env.JEST_WORKER_ID);
const PORT_OFFSET = WORKER_ID ? 10_000 + 10 * WORKER_ID : 0;

export const FIREBASE_CONFIG = readJson('firebase.dev.json', (key, value) =>
  /port$/i.test(key) ? value + PORT_OFFSET : value,
);
const { emulators } = FIREBASE_CONFIG;

/** The ports that clients connect to. */
export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};
export const SMTP_PORT = 2525 + PORT_OFFSET;
export const DEBUGGER_PORT = 9600 + PORT_OFFSET;

/** The root of the Firestore emulator's own HTTP API for this project. */
export const FIRESTORE_CONTROL_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}`;

/** The variables that point firebase-admin at the emulators. */
export const EMULATOR_VARIABLES = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
