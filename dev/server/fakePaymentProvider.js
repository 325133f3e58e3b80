import { getFirestore } from 'firebase-admin/firestore';

import { createBankTransferProvider } from '../../functions/src/adapters/bankTransferProvider.js';

const SAVED_METHODS = [
  { id: 'approved-card', type: 'card', label: 'Visa •••• 4242' },
  { id: 'declined-card', type: 'card', label: 'Visa •••• 0002' },
];

/** Adds an approved and a declined saved card to bank transfer. Charges are recorded in `testCharges` by reference. */
export function createFakePaymentProvider(settings) {
  const bankTransferProvider = createBankTransferProvider(settings);
  return {
    listMethods: async () => [...SAVED_METHODS, ...(await bankTransferProvider.listMethods())],

    async charge(charge) {
      if (charge.methodId === 'declined-card') {
        return { status: 'failed', providerRef: charge.reference };
      }
      if (charge.methodId === 'approved-card') {
        await getFirestore().collection('testCharges').doc(charge.reference).set(charge);
        return { status: 'paid', providerRef: charge.reference };
      }
      return bankTransferProvider.charge(charge);
    },
  };
}
