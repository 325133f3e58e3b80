import { randomUUID } from 'expo-crypto';

import { createAuthService } from './authService';
import { createDatabaseService } from './databaseService';
import { createFunctionsService } from './functionsService';
import { createMediaStore } from './mediaStore';

/** The services that need a Firebase client and no phone hardware. */
export function createBackendServices(firebaseClient) {
  return {
    auth: createAuthService(firebaseClient),
    database: createDatabaseService(firebaseClient),
    functions: createFunctionsService(firebaseClient),
    media: createMediaStore(firebaseClient),
    createId: () => randomUUID(),
  };
}
