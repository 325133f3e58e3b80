import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import firebaseDevConfig from '../firebase.dev.json';
import { createFirebaseClient } from '../src/services/firebaseClient';

const PROJECT_ID = 'demo-aurelane';
const { emulators } = firebaseDevConfig;

export function getEmulatorConfig(emulatorHost = '127.0.0.1') {
  return {
    apiKey: 'demo-api-key',
    projectId: PROJECT_ID,
    functionsUrl: `http://${emulatorHost}:${emulators.functions.port}/${PROJECT_ID}/us-central1`,
    emulatorHost,
  };
}

export function connectToEmulators({ auth, firestore }, emulatorHost) {
  connectAuthEmulator(auth, `http://${emulatorHost}:${emulators.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, emulatorHost, emulators.firestore.port);
}

export function createEmulatorClient(config, authPersistence) {
  const client = createFirebaseClient(config, authPersistence);
  connectToEmulators(client, config.emulatorHost);
  return client;
}
