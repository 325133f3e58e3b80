import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { createAccount, getStaff } from '../support/accountBuilders';
import { callAs, callAsStaff, createRequest } from '../support/bookingBuilders';
import { dependencies, expectRefusal, fetchMail, fetchMatchingRecords, invokeOperation } from '../support/server';

function buildAccountInput(overrides) {
  const userId = randomUUID();
  const concierge = { displayName: 'Marcus Hale', phone: '+1 212 555 0140' };
  return {
    userId,
    email: `${userId}@example.com`,
    name: 'Priya Raman',
    roles: ['member', 'client'],
    concierge,
    ...overrides,
  };
}

describe('createAccount', () => {
  it('sets the roles claim', async () => {
    const { userId } = await callAsStaff('createAccount', buildAccountInput());

    expect((await dependencies.auth.getUser(userId)).customClaims).toEqual({ roles: ['client', 'member'] });
  });

  it('mails one link to set a password when it is repeated', async () => {
    const input = buildAccountInput();

    await invokeOperation('createAccount', await getStaff(), input);
    await invokeOperation('createAccount', await getStaff(), input);

    expect(await fetchMail(input.email)).toMatchObject([{ text: expect.stringContaining('mode=resetPassword') }]);
  });

  it('refuses the email of another account', async () => {
    const { email } = await createAccount();

    await expectRefusal(
      callAsStaff('createAccount', buildAccountInput({ email: email.toUpperCase() })),
      'account-exists',
    );
  });

  it('replaces a self-registered user with the same email', async () => {
    const input = buildAccountInput();
    await dependencies.auth.createUser({ email: input.email, password: 'self-registered' });

    await callAsStaff('createAccount', input);

    expect((await dependencies.auth.getUserByEmail(input.email)).uid).toBe(input.userId);
  });
});

describe('updateAccount', () => {
  it('stops a disabled user whose token is still valid', async () => {
    const client = await createAccount();

    await callAsStaff('updateAccount', { userId: client.userId, status: 'disabled' });

    await expectRefusal(createRequest(client), 'account-inactive');
  });

  it('stops a removed role that the token still claims', async () => {
    const formerStaff = await createAccount({ roles: ['staff'] });

    await callAsStaff('updateAccount', { userId: formerStaff.userId, roles: ['client'] });

    await expectRefusal(callAs(formerStaff, 'createAccount', buildAccountInput()), 'role-required');
  });

  it('refuses to disable the caller', async () => {
    const { userId } = await getStaff();

    await expectRefusal(callAsStaff('updateAccount', { userId, status: 'disabled' }), 'own-staff-access');
  });
});

describe('staff calls', () => {
  it('need a password session', async () => {
    const staffByCode = { ...(await getStaff()), signInProvider: 'custom' };

    await expectRefusal(callAs(staffByCode, 'createAccount', buildAccountInput()), 'role-required');
  });

  it('are audited', async () => {
    const { userId } = await callAsStaff('createAccount', buildAccountInput());

    expect(await fetchMatchingRecords('auditEvents', 'userId', userId)).toMatchObject([
      { operation: 'createAccount', staffId: (await getStaff()).userId },
    ]);
  });
});

describe('createFirstStaffAccount script', () => {
  it('creates a user with the staff role', async () => {
    const email = `${randomUUID()}@example.com`;
    const { env } = process.getBuiltinModule('node:process');

    execFileSync(
      process.execPath,
      ['functions/scripts/createFirstStaffAccount.js', '--email', email, '--name', 'Ana Ruiz'],
      { env },
    );

    expect((await dependencies.auth.getUserByEmail(email)).customClaims).toEqual({ roles: ['staff'] });
  });
});
