import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { EMULATOR_ADDRESS } from './emulators';

const CUSTOMER_ROLES = ['client', 'member', 'owner'];

/** Each caller's user ID is its name. `account` is its user document, and `claimedRoles` its token's claim. */
const CALLERS = {
  owner: { account: { roles: CUSTOMER_ROLES } },
  otherUser: { account: { roles: ['client'] } },
  selfRegistered: { claimedRoles: [] },
  disabled: { account: { roles: CUSTOMER_ROLES, status: 'disabled' } },
  staff: { account: { roles: ['staff'] } },
  staffByCode: { account: { roles: ['staff'] }, signInProvider: 'custom' },
  rolesRemoved: { account: { roles: ['client'] }, claimedRoles: ['member', 'staff'] },
  rolesUnclaimed: { account: { roles: ['member', 'staff'] }, claimedRoles: [] },
  signedOut: null,
};

/** Loads firestore.rules into a project of its own, with one Firestore client for each kind of caller. */
export async function createRulesEnvironment() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID()}`,
    firestore: {
      host: EMULATOR_ADDRESS.host,
      port: EMULATOR_ADDRESS.ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  const seedDocument = (path, fields) =>
    environment.withSecurityRulesDisabled((context) => setDoc(doc(context.firestore(), path), fields));

  const clients = {};
  for (const [name, caller] of Object.entries(CALLERS)) {
    const token = caller && {
      roles: caller.claimedRoles ?? caller.account.roles,
      firebase: { sign_in_provider: caller.signInProvider ?? 'password' },
    };
    clients[name] = (
      token ? environment.authenticatedContext(name, token) : environment.unauthenticatedContext()
    ).firestore();
    if (caller?.account) {
      const settings = { biometricLock: false, notifPrefs: { flight: true, statement: true, offer: true } };
      await seedDocument(`users/${name}`, { status: 'active', ...settings, ...caller.account });
    }
  }

  /** Runs `action(firestore, callerName)` as each caller, and returns the names of those that were not denied. */
  async function listAllowedCallers(action) {
    const allowedNames = [];
    for (const [name, firestore] of Object.entries(clients)) {
      try {
        await action(firestore, name);
        allowedNames.push(name);
      } catch (error) {
        if (error.code !== 'permission-denied') {
          throw error;
        }
      }
    }
    return allowedNames;
  }

  return { clients, seedDocument, listAllowedCallers, cleanUp: () => environment.cleanup() };
}

export function expectDenied(promise) {
  return expect(promise).rejects.toMatchObject({ code: 'permission-denied' });
}
