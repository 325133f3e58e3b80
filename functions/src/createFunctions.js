import { decodeSnapshot } from '@aurelane/domain/storedRecord';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';

import { runOperation } from './core/runOperation.js';
import { transferMedia } from './documents/transferMedia.js';
import { handleMessageCreated } from './messages/threads.js';
import { OPERATIONS } from './operations.js';

/** Returns every Cloud Function by name. `createDependencies` runs once, on the first call to an instance. */
export function createFunctions(createDependencies, functionOptions = {}) {
  let dependencies;
  const getDependencies = () => (dependencies ??= createDependencies());
  const options = { memory: '512MiB', ...functionOptions };

  const callables = Object.entries(OPERATIONS).map(([name, operation]) => [
    name,
    onCall(options, (request) => runOperation(getDependencies(), { name, ...operation }, request)),
  ]);
  return {
    ...Object.fromEntries(callables),
    transferMedia: onRequest({ ...options, cors: true, concurrency: 4 }, (request, response) =>
      transferMedia(getDependencies(), request, response),
    ),
    handleMessageCreated: onDocumentCreated(
      { ...options, document: 'users/{userId}/messages/{messageId}', retry: true },
      (event) => handleMessageCreated(getDependencies(), decodeSnapshot(event.data)),
    ),
  };
}
