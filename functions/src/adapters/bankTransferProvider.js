const BANK_TRANSFER_METHOD = { id: 'bank-transfer', type: 'bankTransfer', label: 'Bank transfer' };

/** Parses "Label: value; Label: value" into `{ label, value }` rows, which follow the payment's `reference`. */
export function listBankInstructions({ bankDetails }, reference) {
  const rows = bankDetails
    .split(';')
    .filter((entry) => entry.trim() !== '')
    .map((entry) => {
      const [label, ...valueParts] = entry.split(':');
      if (valueParts.length === 0) {
        throw new Error(`BANK_DETAILS entry "${entry}" must have the form "Label: value"`);
      }
      return { label: label.trim(), value: valueParts.join(':').trim() };
    });
  return [{ label: 'Reference', value: reference }, ...rows];
}

/**
 * The production PaymentProvider. A transfer stays pending until staff record its result.
 *
 * `charge({ reference, methodId, amountCents, currency })` resolves with `{ status, providerRef, instructions }`, and
 * must take money at most once for each `reference`.
 */
export function createBankTransferProvider(settings) {
  return {
    listMethods: async () => [BANK_TRANSFER_METHOD],
    charge: async ({ reference }) => ({
      status: 'pending',
      providerRef: reference,
      instructions: listBankInstructions(settings, reference),
    }),
  };
}
