import { defineSecret, defineString } from 'firebase-functions/params';

const secretParameters = {
  loginCodeSecret: defineSecret('LOGIN_CODE_SECRET'),
  smtpUrl: defineSecret('SMTP_URL'),
  encryptionKeys: defineSecret('ENCRYPTION_KEYS'),
  signingCertificate: defineSecret('SIGNING_CERTIFICATE'),
  signingPassphrase: defineSecret('SIGNING_PASSPHRASE'),
  pushRelayUrl: defineSecret('PUSH_RELAY_URL'),
};

const plainParameters = {
  mailFrom: defineString('MAIL_FROM', { description: 'From header of every mail' }),
  operationsEmail: defineString('OPERATIONS_EMAIL', {
    description: 'Address that is told of new requests and messages',
  }),
  operatorLegalName: defineString('OPERATOR_LEGAL_NAME', { description: 'Name on contracts, invoices and statements' }),
  operatorAddress: defineString('OPERATOR_ADDRESS', { description: 'Postal address on the letterhead' }),
  bankDetails: defineString('BANK_DETAILS', { description: 'Transfer details, as "Label: value; Label: value"' }),
  iosBundleId: defineString('IOS_BUNDLE_ID', { description: 'APNs topic for the push relay' }),
};

export const SECRET_PARAMETERS = Object.values(secretParameters);

/** Parameter values exist only while a function runs, not while the CLI loads the module to deploy it. */
export function readSettings() {
  const parameters = Object.entries({ ...secretParameters, ...plainParameters });
  return Object.fromEntries(parameters.map(([name, parameter]) => [name, parameter.value()]));
}
