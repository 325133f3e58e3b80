import { randomUUID } from 'node:crypto';

import { requireNative } from './requireNative';

const { seedAccount } = requireNative('./dev/server/seed/seedAccount.js');

/** The tests of one file share a database, so each account has its own ID and address. */
export function createAccount(overrides = {}) {
  const userId = randomUUID();
  return seedAccount({
    userId,
    email: `${userId}@example.com`,
    name: 'Eleanor Whitmore',
    roles: ['client'],
    ...overrides,
  });
}

let staffPromise;

export function getStaff() {
  staffPromise ??= createAccount({ name: 'Marcus Hale', roles: ['staff'] });
  return staffPromise;
}
