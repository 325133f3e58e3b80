import { EMULATOR_VARIABLES, LOOPBACK_HOST, SMTP_PORT } from './environment.js';
import { createFakePaymentProvider } from './fakePaymentProvider.js';
import { fakePushSender } from './fakePushSender.js';
import { getDevSigningSettings } from './signingCertificate.js';
import { createMailer } from '../../functions/src/adapters/mailer.js';
import { createDependencies } from '../../functions/src/createDependencies.js';

const settings = {
  loginCodeSecret: 'development-login-code-secret',
  smtpUrl: `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
  mailFrom: 'Aurelane <concierge@example.com>',
  encryptionKeys: `1:${'0123456789abcdef'.repeat(4)}`,
  operationsEmail: 'operations@example.com',
  operatorLegalName: 'Aurelane Aviation LLC',
  operatorAddress: '1 Hangar Road, Teterboro, NJ 07608',
  bankDetails:
    'Beneficiary: Aurelane Aviation LLC; Bank: Example Trust, New York; Routing number: 000000000; Account number: 0012345678',
  // Getters, so that only a process that signs a statement generates a certificate.
  get signingCertificate() {
    return getDevSigningSettings().signingCertificate;
  },
  get signingPassphrase() {
    return getDevSigningSettings().signingPassphrase;
  },
};

let dependencies;

/** Returns the handlers' dependencies on the emulators, with the server stand-ins. */
export function getDevDependencies() {
  Object.assign(process.env, EMULATOR_VARIABLES);
  dependencies ??= createDependencies({
    settings,
    mailer: createMailer(settings),
    paymentProvider: createFakePaymentProvider(settings),
    pushSender: fakePushSender,
  });
  return dependencies;
}
