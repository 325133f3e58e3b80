import { accountUpdateSchema, newAccountSchema, userReferenceSchema } from '@aurelane/domain/account';
import { emptyInputSchema } from '@aurelane/domain/fieldSchemas';
import { CUSTOMER_ROLES, STAFF_ROLES } from '@aurelane/domain/roles';

import { deleteAccount, requestAccountDeletion } from './accountDeletion.js';
import { createAccount } from './createAccount.js';
import { updateAccount } from './updateAccount.js';

export const ACCOUNT_OPERATIONS = {
  createAccount: { roles: STAFF_ROLES, schema: newAccountSchema, handler: createAccount },
  updateAccount: { roles: STAFF_ROLES, schema: accountUpdateSchema, handler: updateAccount },
  deleteAccount: { roles: STAFF_ROLES, schema: userReferenceSchema, handler: deleteAccount },
  requestAccountDeletion: { roles: CUSTOMER_ROLES, schema: emptyInputSchema, handler: requestAccountDeletion },
};
