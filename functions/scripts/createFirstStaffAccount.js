// Usage: GOOGLE_CLOUD_PROJECT=PROJECT_ID node functions/scripts/createFirstStaffAccount.js --email EMAIL --name NAME
// Uses Application Default Credentials, and prints the invitation so that it needs no SMTP server.
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { newAccountSchema } from '@aurelane/domain/account';

import { createAccount } from '../src/accounts/createAccount.js';
import { parseInput } from '../src/core/errors.js';
import { createDependencies } from '../src/createDependencies.js';

try {
  const { values } = parseArgs({ options: { email: { type: 'string' }, name: { type: 'string' } } });
  const input = parseInput(newAccountSchema, { ...values, userId: randomUUID(), roles: ['staff'] });
  const mailer = { sendMail: async ({ text }) => console.log(text) };
  await createAccount(createDependencies({ mailer }), null, input);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
