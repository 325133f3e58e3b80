import { randomUUID } from 'node:crypto';

// eslint-disable-next-line import/named -- Only the package's react-native export condition has this function.
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { EMULATOR_ADDRESS } from './emulators';
import FakePdfRenderer from './FakePdfRenderer';
import { createFakeCamera, FakeSignaturePad, TypedDateTimePicker } from './fakeViews';
import { gateBackend } from './listenerGate';
import { createMemoryAsyncStorage, createMemorySecureStore } from './memoryStorage';
import { createEmulatorClient, getEmulatorConfig } from '../../dev/emulatorClient';
import { createFakeDevice } from '../../dev/fakeDevice';
import { createFakeFiles } from '../../dev/fakeFiles';
import { createFakeLockHardware } from '../../dev/fakeLockHardware';
import { createSwitchableBackend } from '../../dev/fakeNetwork';
import { createFakePrinter } from '../../dev/fakePrinter';
import { createFakePush } from '../../dev/fakePush';
import { createEncryptedStorage } from '../../src/services/encryptedStorage';
import { createKeyLoader } from '../../src/services/encryptionKey';

/** Creates the state of one phone, which outlives each launch of the app. */
export function createPhone({ enrolledLevel = 'none' } = {}) {
  return {
    id: randomUUID(),
    asyncStorage: createMemoryAsyncStorage(),
    secureStore: createMemorySecureStore(),
    files: createFakeFiles(),
    push: createFakePush({ token: randomUUID(), platform: Platform.OS }),
    ...createFakeLockHardware({ enrolledLevel, promptAppStatus: Platform.OS === 'ios' ? 'inactive' : 'background' }),
    cameraScene: { defect: null },
    actions: [],
  };
}

/** Returns the value of the phone's latest action of `type`, such as "shareFile". */
export function getLastAction(phone, type) {
  return phone.actions.findLast((action) => action.type === type)?.value;
}

/** Creates the services for one launch: the production Firebase and storage services, and stand-ins for hardware. */
export function createPhoneServices(phone) {
  const { appState, biometrics, files, push } = phone;
  const storage = createEncryptedStorage(phone.asyncStorage, createKeyLoader(phone.secureStore));
  const client = createEmulatorClient(
    { ...getEmulatorConfig(EMULATOR_ADDRESS), appName: phone.id },
    getReactNativePersistence(storage),
  );
  const services = {
    ...gateBackend(createSwitchableBackend(client)),
    ...createFakeDevice((action) => phone.actions.push(action)),
    appState,
    biometrics,
    files,
    push,
    storage,
    picker: { pickPhotos: jest.fn(), pickFile: jest.fn() },
    printer: createFakePrinter(),
    Camera: createFakeCamera(phone.cameraScene),
    DateTimePicker: TypedDateTimePicker,
    PdfRenderer: FakePdfRenderer,
    SignaturePad: FakeSignaturePad,
  };
  return { client, services };
}
