import { accountUpdateSchema, newAccountSchema } from '@aurelane/domain/account';
import { STAFF_ROLES } from '@aurelane/domain/roles';

import { createAccount } from './createAccount.js';
import { updateAccount } from './updateAccount.js';

export const ACCOUNT_OPERATIONS = {
  createAccount: { roles: STAFF_ROLES, schema: newAccountSchema, handler: createAccount },
  updateAccount: { roles: STAFF_ROLES, schema: accountUpdateSchema, handler: updateAccount },
};
