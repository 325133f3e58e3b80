import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { createBackendServices } from '../../src/services/createBackendServices';
import { createEncryptedStorage } from '../../src/services/encryptedStorage';
import { createKeyLoader } from '../../src/services/encryptionKey';
import { createEmulatorClient, getEmulatorConfig } from '../emulatorClient';
import { createFakeDevice } from '../fakeDevice';
import { createFakeNetwork } from '../fakeNetwork';
import BrowserDateTimePicker from './BrowserDateTimePicker';

const browserSecureStore = {
  getItemAsync: async (name) => localStorage.getItem(name),
  setItemAsync: async (name, value) => localStorage.setItem(name, value),
};

export function createPreviewServices() {
  const client = createEmulatorClient(getEmulatorConfig(location.hostname), browserLocalPersistence);
  const loadKey = createKeyLoader(browserSecureStore);
  const network = createFakeNetwork(client.firestore);
  window.addEventListener('online', () => network.setConnected(true));
  window.addEventListener('offline', () => network.setConnected(false));

  const services = {
    ...createBackendServices(client),
    ...createFakeDevice((action) => console.info('Phone action:', action)),
    storage: createEncryptedStorage(AsyncStorage, loadKey),
    network,
    DateTimePicker: BrowserDateTimePicker,
  };
  // Screenshot scenes and the browser console drive the stand-ins through this global.
  window.previewServices = services;
  return services;
}
