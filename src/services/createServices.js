import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
// eslint-disable-next-line import/named -- Only the package's react-native export condition has this function.
import { getReactNativePersistence } from 'firebase/auth';

import { contactsService } from './contactsService';
import { createBackendServices } from './createBackendServices';
import { createEncryptedStorage } from './encryptedStorage';
import { createKeyLoader } from './encryptionKey';
import { createFirebaseClient } from './firebaseClient';
import { hapticsService } from './hapticsService';
import { linkingService } from './linkingService';
import NativeDateTimePicker from './NativeDateTimePicker';
import { networkService } from './networkService';

/** Creates every service for a phone. `createClient(config, authPersistence)` returns the Firebase client. */
export function createServices(config, createClient = createFirebaseClient) {
  const loadKey = createKeyLoader(SecureStore);
  const storage = createEncryptedStorage(AsyncStorage, loadKey);
  return {
    ...createBackendServices(createClient(config, getReactNativePersistence(storage))),
    storage,
    contacts: contactsService,
    haptics: hapticsService,
    linking: linkingService,
    network: networkService,
    DateTimePicker: NativeDateTimePicker,
  };
}
