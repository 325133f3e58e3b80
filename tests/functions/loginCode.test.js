import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@aurelane/domain/duration';

import { createAccount } from '../support/accountBuilders';
import { callAsStaff } from '../support/bookingBuilders';
import { requireNative } from '../support/requireNative';
import {
  dependencies,
  expectRefusal,
  fetchDocument,
  fetchLoginCode,
  fetchMail,
  invokeOperation,
  writeDocument,
} from '../support/server';

const { getLoginCodeReference } = requireNative('./functions/src/signIn/loginCodeRecords.js');
const { createCallableClient } = requireNative('./dev/server/callableClient.js');

let account;
let currentTime;

beforeEach(async () => {
  account = await createAccount();
  currentTime = Date.now();
});

const callPublic = (name, input) =>
  invokeOperation(name, null, { email: account.email, ...input }, { getCurrentTime: () => currentTime });
const verifyCode = (code) => callPublic('verifyLoginCode', { code });

async function issueCode() {
  await callPublic('issueLoginCode');
  return fetchLoginCode(account.email);
}

async function failAttempts(correctCode, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expectRefusal(verifyCode(correctCode === '000000' ? '000001' : '000000'), 'login-code-incorrect');
  }
}

describe('verifyLoginCode', () => {
  it('accepts a code only once', async () => {
    const code = await issueCode();

    const results = await Promise.allSettled([verifyCode(code), verifyCode(code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('accepts a code just under ten minutes old', async () => {
    const code = await issueCode();
    currentTime += 10 * MINUTE_MS - 1;

    expect(await verifyCode(code)).toHaveProperty('token');
  });

  it('refuses a code that is ten minutes old', async () => {
    const code = await issueCode();
    currentTime += 10 * MINUTE_MS;

    await expectRefusal(verifyCode(code), 'login-code-expired');
  });

  it('accepts the fifth attempt', async () => {
    const code = await issueCode();
    await failAttempts(code, 4);

    expect(await verifyCode(code)).toHaveProperty('token');
  });

  it('refuses the sixth attempt', async () => {
    const code = await issueCode();
    await failAttempts(code, 5);

    await expectRefusal(verifyCode(code), 'login-code-attempt-limit');
  });

  it('refuses an account that was disabled after the code was issued', async () => {
    const code = await issueCode();
    await callAsStaff('updateAccount', { userId: account.userId, status: 'disabled' });

    await expectRefusal(verifyCode(code), 'login-code-incorrect');
  });
});

describe('issueLoginCode', () => {
  it('ignores case and surrounding spaces in email', async () => {
    await callPublic('issueLoginCode', { email: ` ${account.email.toUpperCase()} ` });

    expect(await fetchMail(account.email)).toHaveLength(1);
  });

  it('does not store the code', async () => {
    const code = await issueCode();

    const state = await fetchDocument(getLoginCodeReference(dependencies, account.email).path);

    expect(Object.values(state)).not.toContain(code);
  });

  it.each([
    ['a known address', () => account.email],
    ['an unknown address', () => `${randomUUID()}@example.com`],
  ])('allows one code a minute for %s', async (_, getEmail) => {
    const email = getEmail();
    await callPublic('issueLoginCode', { email });

    await expectRefusal(callPublic('issueLoginCode', { email }), 'login-code-resend-too-soon');
  });

  it('allows five codes an hour', async () => {
    for (let index = 0; index < 5; index += 1) {
      await issueCode();
      currentTime += MINUTE_MS;
    }

    await expectRefusal(issueCode(), 'login-code-hourly-limit');
  });

  it('blocks codes for one hour after ten failures across codes', async () => {
    await failAttempts(await issueCode(), 5);
    currentTime += MINUTE_MS;
    await failAttempts(await issueCode(), 5);

    currentTime += HOUR_MS - 1;
    await expectRefusal(issueCode(), 'login-codes-blocked');
    currentTime += 1;
    expect(await issueCode()).toMatch(/^\d{6}$/);
  });

  it('blocks codes after 100 failures until a password sign-in', async () => {
    await issueCode();
    await writeDocument(getLoginCodeReference(dependencies, account.email).path, {
      consecutiveFailureCount: 100,
      lastFailedAt: currentTime,
    });
    currentTime += DAY_MS;

    await expectRefusal(issueCode(), 'login-codes-disabled');
    // Auth reports the last sign-in in whole seconds.
    await sleep(1000);
    await createCallableClient(account);
    expect(await issueCode()).toMatch(/^\d{6}$/);
  });

  it('mails no code to staff', async () => {
    const { email } = await createAccount({ roles: ['staff'] });

    await callPublic('issueLoginCode', { email });

    expect(await fetchMail(email)).toEqual([]);
  });
});
