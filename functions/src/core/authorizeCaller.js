import { hasAnyRole } from '@aurelane/domain/roles';

import { createRefusal } from './errors.js';
import { fetchRecord, getUserReference } from './records.js';

/** Returns `{ userId, name, email, roles }` for a verified `{ uid, token }` that holds one of `acceptedRoles`. */
export async function authorizeCaller({ firestore }, auth, acceptedRoles) {
  if (!auth) {
    throw createRefusal('unauthenticated', 'The request has no ID token');
  }
  const account = await fetchRecord(getUserReference(firestore, auth.uid));
  if (account?.status !== 'active') {
    throw createRefusal('account-inactive', `User ${auth.uid} has no active account`);
  }

  const isPasswordSession = auth.token.firebase.sign_in_provider === 'password';
  const roles = account.roles
    .filter((role) => auth.token.roles?.includes(role))
    .filter((role) => role !== 'staff' || isPasswordSession);
  if (!hasAnyRole(roles, acceptedRoles)) {
    throw createRefusal('role-required', `User ${auth.uid} has none of the roles ${acceptedRoles.join(', ')}`);
  }
  return { userId: account.id, name: account.name, email: account.email, roles };
}
