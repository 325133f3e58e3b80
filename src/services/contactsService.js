import { OPERATOR_NAME } from '@aurelane/domain/brand';
import { Contact } from 'expo-contacts';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { rethrowAsDeviceError } from './deviceError';

// expo-contacts passes the name as a data row, which Android's Contacts app ignores in a new contact.
function presentAndroidForm({ displayName, phone }) {
  return startActivityAsync('android.intent.action.INSERT', {
    type: 'vnd.android.cursor.dir/contact',
    extra: { name: displayName, phone, company: OPERATOR_NAME },
  });
}

function presentIosForm({ displayName, phone }) {
  const [givenName, ...familyNames] = displayName.split(' ');
  return Contact.presentCreateForm({
    givenName,
    familyName: familyNames.join(' '),
    company: OPERATOR_NAME,
    jobTitle: 'Concierge',
    phones: [{ label: 'work', number: phone }],
  });
}

const presentForm = Platform.select({ android: presentAndroidForm, ios: presentIosForm });

export const contactsService = {
  /** Opens the system's new-contact form, which needs no access to the address book. */
  presentNewContact: (contact) => presentForm(contact).catch(rethrowAsDeviceError),
};
