import { getDevDependencies } from './devDependencies.js';
import { runOperation } from '../../functions/src/core/runOperation.js';
import { OPERATIONS } from '../../functions/src/operations.js';

/**
 * Runs a callable in this process, through the same wrapper as a deployed one. `account` is `{ userId, roles }`, or
 * null for a signed-out caller. `overrides` replaces dependencies, such as `getCurrentTime`.
 */
export function invokeOperation(name, account, input, overrides = {}) {
  const auth = account && {
    uid: account.userId,
    token: { roles: account.roles, firebase: { sign_in_provider: account.signInProvider ?? 'password' } },
  };
  return runOperation({ ...getDevDependencies(), ...overrides }, { name, ...OPERATIONS[name] }, { auth, data: input });
}
