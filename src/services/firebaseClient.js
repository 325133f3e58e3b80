import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function createFirebaseClient({ apiKey, projectId, functionsUrl, appName }, authPersistence) {
  const app = initializeApp({ apiKey, projectId }, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}
