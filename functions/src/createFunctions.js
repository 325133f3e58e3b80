import { decodeSnapshot } from '@aurelane/domain/storedRecord';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';

import { runOperation } from './core/runOperation.js';
import { transferMedia } from './documents/transferMedia.js';
import { handleEmptyLegCreated } from './emptyLegs/publishEmptyLeg.js';
import { handleMessageCreated } from './messages/handleMessageCreated.js';
import { OPERATIONS } from './operations.js';

// The platform's maximum. An empty leg's trigger notifies every member.
const TRIGGER_TIMEOUT_SECONDS = 540;

/** Returns every Cloud Function by name. `createDependencies` runs once, on the first call to an instance. */
export function createFunctions(createDependencies, functionOptions = {}) {
  let dependencies;
  const getDependencies = () => (dependencies ??= createDependencies());
  const options = { memory: '512MiB', ...functionOptions };

  const callables = Object.entries(OPERATIONS).map(([name, operation]) => [
    name,
    onCall(options, (request) => runOperation(getDependencies(), { name, ...operation }, request)),
  ]);
  const createTrigger = (document, handler) =>
    onDocumentCreated({ ...options, document, retry: true, timeoutSeconds: TRIGGER_TIMEOUT_SECONDS }, (event) =>
      handler(getDependencies(), decodeSnapshot(event.data)),
    );

  return {
    ...Object.fromEntries(callables),
    transferMedia: onRequest({ ...options, cors: true, concurrency: 4 }, (request, response) =>
      transferMedia(getDependencies(), request, response),
    ),
    handleEmptyLegCreated: createTrigger('emptyLegs/{emptyLegId}', handleEmptyLegCreated),
    handleMessageCreated: createTrigger('users/{userId}/messages/{messageId}', handleMessageCreated),
  };
}
