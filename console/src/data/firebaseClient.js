import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

export function createFirebaseClient({ apiKey, projectId, functionsUrl }) {
  const app = initializeApp({ apiKey, projectId });
  return {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}

export async function callOperation({ functions }, operationName, input) {
  return (await httpsCallable(functions, operationName)(input)).data;
}
