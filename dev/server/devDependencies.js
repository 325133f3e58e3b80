import { EMULATOR_VARIABLES, LOOPBACK_HOST, SMTP_PORT } from './environment.js';
import { createMailer } from '../../functions/src/adapters/mailer.js';
import { createDependencies } from '../../functions/src/createDependencies.js';

const settings = {
  loginCodeSecret: 'development-login-code-secret',
  smtpUrl: `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
  mailFrom: 'Aurelane <concierge@example.com>',
};

let dependencies;

/** Returns the handlers' dependencies on the emulators, with the server stand-ins. */
export function getDevDependencies() {
  Object.assign(process.env, EMULATOR_VARIABLES);
  dependencies ??= createDependencies({ settings, mailer: createMailer(settings) });
  return dependencies;
}
