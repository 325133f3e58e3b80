import { isConciergeMissing } from '@aurelane/domain/account';

import { buildConcierge } from './concierge.js';
import { createRefusal } from '../core/errors.js';
import { getUserReference } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';

export async function updateAccount({ auth, firestore }, caller, { userId, roles, concierge, status }) {
  const updatedFields = await runTransaction(firestore, async (transaction) => {
    const reference = getUserReference(firestore, userId);
    const account = await transaction.requireRecord(reference);
    if (account.status === 'deleted') {
      throw createRefusal('not-found', `User ${userId} has status deleted`);
    }
    const fields = {
      roles: roles ?? account.roles,
      status: status ?? account.status,
      concierge: concierge ? buildConcierge(userId, concierge) : account.concierge,
    };
    if (userId === caller.userId && (fields.status !== 'active' || !fields.roles.includes('staff'))) {
      throw createRefusal('own-staff-access', `Caller ${userId} cannot remove their own staff access`);
    }
    if (isConciergeMissing(fields)) {
      throw createRefusal('concierge-required', `Roles ${fields.roles.join(', ')} require a concierge`);
    }
    transaction.updateRecord(reference, fields);
    return fields;
  });

  await Promise.all([
    auth.setCustomUserClaims(userId, { roles: updatedFields.roles }),
    auth.updateUser(userId, { disabled: updatedFields.status !== 'active' }),
  ]);
}
