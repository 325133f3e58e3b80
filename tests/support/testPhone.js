import { randomUUID } from 'node:crypto';

// eslint-disable-next-line import/named -- Only the package's react-native export condition has this function.
import { getReactNativePersistence } from 'firebase/auth';
import { TextInput } from 'react-native';

import { createMemoryAsyncStorage, createMemorySecureStore } from './memoryStorage';
import { createEmulatorClient, getEmulatorConfig } from '../../dev/emulatorClient';
import { createFakeDevice } from '../../dev/fakeDevice';
import { createFakeNetwork } from '../../dev/fakeNetwork';
import { createBackendServices } from '../../src/services/createBackendServices';
import { createEncryptedStorage } from '../../src/services/encryptedStorage';
import { createKeyLoader } from '../../src/services/encryptionKey';

/** Accepts a whole local time, "YYYY-MM-DDTHH:mm", as typed text. */
function TypedDateTimePicker({ label, localTime, onChange }) {
  return <TextInput aria-label={label} value={localTime} onChangeText={onChange} />;
}

/** Creates the state of one phone, which outlives each launch of the app. */
export function createPhone() {
  return {
    id: randomUUID(),
    asyncStorage: createMemoryAsyncStorage(),
    secureStore: createMemorySecureStore(),
    actions: [],
  };
}

/** Creates the services for one launch: the production Firebase and storage services, and stand-ins for hardware. */
export function createPhoneServices(phone) {
  const loadKey = createKeyLoader(phone.secureStore);
  const storage = createEncryptedStorage(phone.asyncStorage, loadKey);
  const client = createEmulatorClient(
    { ...getEmulatorConfig(), appName: phone.id },
    getReactNativePersistence(storage),
  );
  const services = {
    ...createBackendServices(client),
    ...createFakeDevice((action) => phone.actions.push(action)),
    storage,
    network: createFakeNetwork(client.firestore),
    DateTimePicker: TypedDateTimePicker,
  };
  return { client, services };
}
