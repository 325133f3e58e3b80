import path from 'node:path';

import { createAccount, getStaff } from '../support/accountBuilders';
import { callAsStaff } from '../support/bookingBuilders';
import { setUpConsole } from '../support/consoleBrowser';

describe('signing in to the console', () => {
  const { openSignedOut } = setUpConsole();

  it('turns away a client’s login', async () => {
    const driver = await openSignedOut('/accounts');

    await driver.signIn(await createAccount());

    expect(await driver.page.getByRole('alert').innerText()).toContain('This console is for Aurelane staff');
    expect(await driver.page.getByRole('navigation').count()).toBe(0);
  });

  it('explains a wrong password', async () => {
    const driver = await openSignedOut();

    await driver.signIn(await getStaff(), 'incorrect');

    expect(await driver.page.getByRole('alert').innerText()).toBe('That email and password don’t match.');
  });

  it('signs out a staff member whose account is disabled', async () => {
    const colleague = await createAccount({ roles: ['staff'] });
    const driver = await openSignedOut();
    await driver.signIn(colleague);
    await driver.waitForText('Needs action');

    await callAsStaff('updateAccount', { userId: colleague.userId, status: 'disabled' });

    await driver.waitForText('This console is for Aurelane staff');
    expect(await driver.page.getByRole('navigation').count()).toBe(0);
  });

  it('stays signed out after a reload', async () => {
    const driver = await openSignedOut();
    await driver.signIn(await getStaff());

    await driver.pressButton('Sign out');
    await driver.waitForText('Forgot password?');
    await driver.page.reload();

    expect(await driver.page.getByRole('heading').innerText()).toBe('Sign in');
  });
});

describe('the production build', () => {
  const { openSignedOut } = setUpConsole(path.resolve('console'));

  it('names the variables that it was built without', async () => {
    const { page } = await openSignedOut();

    expect((await page.getByRole('alert').innerText()).split('\n')).toEqual([
      'VITE_FIREBASE_API_KEY',
      'VITE_FIREBASE_PROJECT_ID',
      'VITE_FUNCTIONS_URL',
    ]);
  });
});
