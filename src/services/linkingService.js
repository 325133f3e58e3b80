import { Linking } from 'react-native';

import { createReasonError } from '../utils/reasonError';

export const linkingService = {
  callPhone(phone) {
    // "(0)" is a trunk prefix that is not dialled after a country code, as in +44 (0)20 7946 0000.
    const digits = phone.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^\d+]/g, '');
    return Linking.openURL(`tel:${digits}`).catch(() => {
      throw createReasonError('call-unavailable', 'No app handles the tel: scheme', { phone });
    });
  },
};
