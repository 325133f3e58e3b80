import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { createBrowserCamera } from './browserCamera';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import BrowserPdfRenderer from './BrowserPdfRenderer';
import { browserPicker } from './browserPicker';
import BrowserSignaturePad from './BrowserSignaturePad';
import { createEncryptedStorage } from '../../src/services/encryptedStorage';
import { createKeyLoader } from '../../src/services/encryptionKey';
import { createEmulatorClient, getEmulatorConfig } from '../emulatorClient';
import { createFakeDevice } from '../fakeDevice';
import { createFakeFiles } from '../fakeFiles';
import { createFakeLockHardware } from '../fakeLockHardware';
import { createSwitchableBackend } from '../fakeNetwork';
import { createFakePrinter } from '../fakePrinter';
import { createFakePush } from '../fakePush';

const browserSecureStore = {
  getItemAsync: async (name) => localStorage.getItem(name),
  setItemAsync: async (name, value) => localStorage.setItem(name, value),
};

export function createPreviewServices() {
  const cameraScene = { defect: null };
  const services = {
    ...createSwitchableBackend(createEmulatorClient(getEmulatorConfig(), browserLocalPersistence)),
    ...createFakeDevice((action) => console.info('Phone action:', action)),
    ...createFakeLockHardware({ enrolledLevel: 'biometric' }),
    storage: createEncryptedStorage(AsyncStorage, createKeyLoader(browserSecureStore)),
    files: createFakeFiles(),
    picker: browserPicker,
    printer: createFakePrinter(),
    push: createFakePush(),
    Camera: createBrowserCamera(cameraScene),
    DateTimePicker: BrowserDateTimePicker,
    PdfRenderer: BrowserPdfRenderer,
    SignaturePad: BrowserSignaturePad,
  };
  window.addEventListener('online', () => services.network.setConnected(true));
  window.addEventListener('offline', () => services.network.setConnected(false));
  document.addEventListener('visibilitychange', () =>
    services.appState.setStatus(document.hidden ? 'background' : 'active'),
  );

  // Screenshot scenes and the browser console drive the stand-ins through this global.
  window.previewServices = { ...services, cameraScene };
  return services;
}
