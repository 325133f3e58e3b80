import { AppState, Linking, Platform } from 'react-native';

import { rethrowAsDeviceError } from './deviceError';
import { createReasonError } from '../utils/reasonError';

let hasDeliveredInitialUrl = false;

export const linkingService = {
  openUrl: (url) => Linking.openURL(url).catch(rethrowAsDeviceError),
  openSettings: () => Linking.openSettings().catch(rethrowAsDeviceError),

  openDirections(address) {
    const destination = encodeURIComponent(address);
    return linkingService.openUrl(Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`);
  },

  /** Calls `listener` once for each URL that opens the app, including the one that launched it. */
  subscribeToUrls(listener) {
    if (!hasDeliveredInitialUrl) {
      hasDeliveredInitialUrl = true;
      Linking.getInitialURL().then((url) => url && listener(url));
    }
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => {
      subscription.remove();
      // Android can destroy a background activity and keep this runtime. The next activity has its own initial URL.
      if (Platform.OS === 'android' && AppState.currentState === 'background') {
        hasDeliveredInitialUrl = false;
      }
    };
  },

  async callPhone(phone) {
    // "(0)" is a trunk prefix that is not dialled after a country code, as in +44 (0)20 7946 0000.
    const digits = phone.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^\d+]/g, '');
    const url = `tel:${digits}`;
    try {
      await Linking.openURL(url);
    } catch {
      // iOS asks the user to confirm a call, and can reject with the same error when they cancel.
      const isCancelled = Platform.OS === 'ios' && (await Linking.canOpenURL(url));
      if (!isCancelled) {
        throw createReasonError('call-unavailable', 'No app handles the tel: scheme', { phone });
      }
    }
  },
};
