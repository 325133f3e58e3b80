import { createEmitter } from './emitter';

/** Stand-ins for the services that only hand something to the phone. Each call is passed to `onAction`. */
export function createFakeDevice(onAction) {
  const createRecorders = (...types) =>
    Object.fromEntries(
      types.map((type) => [
        type,
        async (value) => {
          onAction({ type, value });
          return true;
        },
      ]),
    );
  const urls = createEmitter({ shouldKeepUnheard: true });
  const cameraPermission = {
    isAllowed: true,
    isGranted: async () => cameraPermission.isAllowed,
    requestAccess: async () => cameraPermission.isAllowed,
  };

  return {
    calendar: createRecorders('presentNewEvent'),
    cameraPermission,
    clipboard: createRecorders('copyText'),
    contacts: createRecorders('presentNewContact'),
    deviceInfo: { appVersion: '1.0.0 (1)', usesUsUnits: false },
    haptics: createRecorders('playTap', 'playSuccess', 'playError'),
    linking: {
      ...createRecorders('callPhone', 'openUrl', 'openSettings', 'openDirections'),
      subscribeToUrls: urls.subscribe,
      receiveUrl: urls.emit,
    },
    screenPrivacy: createRecorders('setProtected'),
    sharing: createRecorders('shareFile', 'saveFile', 'deleteTemporaryFiles'),
    widget: createRecorders('updateWidget'),
  };
}
