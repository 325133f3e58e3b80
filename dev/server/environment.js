import { readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const PROJECT_ID = 'demo-aurelane';
export const LOOPBACK_HOST = '127.0.0.1';

export const readJson = (relativePath) => JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8'));
const { emulators } = readJson('firebase.dev.json');

export const TEST_ACCOUNTS = readJson('dev/testAccounts.json');

export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};
export const SMTP_PORT = 2525;

/** The variables that point firebase-admin at the emulators. */
export const EMULATOR_VARIABLES = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
