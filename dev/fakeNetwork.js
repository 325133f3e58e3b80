import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createEmitter } from './emitter';
import { createBackendServices } from '../src/services/createBackendServices';

/** The real backend services, with a `network` whose `setConnected` cuts all of them off, as airplane mode would. */
export function createSwitchableBackend(firebaseClient) {
  const { database, functions, media, ...otherServices } = createBackendServices(firebaseClient);
  const changes = createEmitter();
  let isConnected = true;

  const requireConnection =
    (action) =>
    (...actionArguments) =>
      isConnected ? action(...actionArguments) : Promise.reject(new TypeError('Network request failed'));

  return {
    ...otherServices,
    database: {
      ...database,
      updateRecord: requireConnection(database.updateRecord),
      setReadAt: requireConnection(database.setReadAt),
    },
    functions: { callFunction: requireConnection(functions.callFunction) },
    media: { ...media, get: requireConnection(media.get), put: requireConnection(media.put) },
    network: {
      subscribe(listener) {
        listener(isConnected);
        return changes.subscribe(listener);
      },
      setConnected(nextIsConnected) {
        isConnected = nextIsConnected;
        changes.emit(isConnected);
        return (isConnected ? enableNetwork : disableNetwork)(firebaseClient.firestore);
      },
    },
  };
}
