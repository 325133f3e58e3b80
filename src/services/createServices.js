import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { setStringAsync } from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
// eslint-disable-next-line import/named -- Only the package's react-native export condition has this function.
import { getReactNativePersistence } from 'firebase/auth';

import { appStateService } from './appStateService';
import { biometricsService } from './biometricsService';
import { calendarService } from './calendarService';
import { cameraPermissionService } from './cameraPermissionService';
import { contactsService } from './contactsService';
import { createBackendServices } from './createBackendServices';
import { createEncryptedFiles } from './encryptedFiles';
import { createEncryptedStorage } from './encryptedStorage';
import { createKeyLoader } from './encryptionKey';
import { createFirebaseClient } from './firebaseClient';
import { hapticsService } from './hapticsService';
import { linkingService } from './linkingService';
import NativeCamera from './NativeCamera';
import NativeDateTimePicker from './NativeDateTimePicker';
import NativeSignaturePad from './NativeSignaturePad';
import { networkService } from './networkService';
import PdfRendererView from './PdfRendererView';
import { pickerService } from './pickerService';
import { printerService } from './printerService';
import { pushGateway } from './pushGateway';
import { screenPrivacyService } from './screenPrivacyService';
import { sharingService } from './sharingService';
import { createWidgetService } from '../widgets/createWidgetService';

/** Creates every service for a phone. `createClient(config, authPersistence)` returns the Firebase client. */
export function createServices(config, createClient = createFirebaseClient) {
  const loadKey = createKeyLoader(SecureStore);
  const storage = createEncryptedStorage(AsyncStorage, loadKey);
  return {
    ...createBackendServices(createClient(config, getReactNativePersistence(storage))),
    storage,
    files: createEncryptedFiles(loadKey),
    widget: createWidgetService({ storage }),
    appState: appStateService,
    biometrics: biometricsService,
    calendar: calendarService,
    cameraPermission: cameraPermissionService,
    clipboard: { copyText: (text) => setStringAsync(text) },
    contacts: contactsService,
    deviceInfo: {
      appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
      usesUsUnits: getLocales()[0].measurementSystem === 'us',
    },
    haptics: hapticsService,
    linking: linkingService,
    network: networkService,
    picker: pickerService,
    printer: printerService,
    push: pushGateway,
    screenPrivacy: screenPrivacyService,
    sharing: sharingService,
    Camera: NativeCamera,
    DateTimePicker: NativeDateTimePicker,
    PdfRenderer: PdfRendererView,
    SignaturePad: NativeSignaturePad,
  };
}
