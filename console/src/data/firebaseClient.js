import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

export function createFirebaseClient({ apiKey, projectId, functionsUrl }) {
  const app = initializeApp({ apiKey, projectId });
  // A document leaves memory with its last listener, so no client's data outlives a sign-out.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}

export async function callOperation({ functions }, operationName, input) {
  return (await httpsCallable(functions, operationName)(input)).data;
}
