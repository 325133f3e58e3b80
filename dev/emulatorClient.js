import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import firebaseDevConfig from '../firebase.dev.json';
import { createFirebaseClient } from '../src/services/firebaseClient';

const PROJECT_ID = 'demo-aurelane';
const { emulators } = firebaseDevConfig;
const DEFAULT_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};

export function getEmulatorConfig({ host = '127.0.0.1', ports = DEFAULT_PORTS } = {}) {
  return {
    apiKey: 'demo-api-key',
    projectId: PROJECT_ID,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
    host,
    ports,
  };
}

export function connectToEmulators({ auth, firestore }, { host, ports }) {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
}

export function createEmulatorClient(config, authPersistence) {
  const client = createFirebaseClient(config, authPersistence);
  connectToEmulators(client, config);
  return client;
}
