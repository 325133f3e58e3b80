import { createAccount } from '../../../functions/src/accounts/createAccount.js';
import { getDevDependencies } from '../devDependencies.js';
import { TEST_ACCOUNTS } from '../environment.js';
import { SILENT_ADAPTERS } from './invokeAt.js';

/** Creates `account`, `{ userId, name, email, roles }`, with the test password and concierge. */
export async function seedAccount(account) {
  const dependencies = { ...getDevDependencies(), ...SILENT_ADAPTERS };
  await createAccount(dependencies, null, { concierge: TEST_ACCOUNTS.concierge, ...account });
  await dependencies.auth.updateUser(account.userId, { password: TEST_ACCOUNTS.password });
  return account;
}
