import { OPERATOR_NAME } from '@aurelane/domain/brand';
import { Contact } from 'expo-contacts';

import { rethrowAsDeviceError } from './deviceError';

export const contactsService = {
  /** Opens the system's new-contact form, which needs no access to the address book. */
  presentNewContact({ displayName, phone }) {
    const [givenName, ...familyNames] = displayName.split(' ');
    return Contact.presentCreateForm({
      givenName,
      familyName: familyNames.join(' '),
      company: OPERATOR_NAME,
      jobTitle: 'Concierge',
      phones: [{ label: 'work', number: phone }],
    }).catch(rethrowAsDeviceError);
  },
};
