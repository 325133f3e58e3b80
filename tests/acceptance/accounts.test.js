import { screen, waitFor } from '@testing-library/react-native';

import testAccounts from '../../dev/testAccounts.json';
import { createAccount } from '../support/accountBuilders';
import { callAsStaff } from '../support/bookingBuilders';
import { savePlan } from '../support/cardBuilders';
import { launchApp, launchSignedIn } from '../support/renderApp';
import { fetchLoginCode } from '../support/server';
import { expectText, fillField, openTab, pressButton, signInWithPassword } from '../support/userActions';

let client;

beforeEach(async () => {
  client = await createAccount();
});

describe('sign-in', () => {
  it('ignores case and spaces around the email', async () => {
    await launchApp();

    await signInWithPassword(` ${client.email.toUpperCase()} `);

    await expectText('Schedule a flight');
  });

  it('explains a wrong password', async () => {
    await launchApp();

    await signInWithPassword(client.email, 'incorrect');

    await expectText(/That email and password don’t match/);
  });

  it('offers a retry when the service is unreachable', async () => {
    await launchApp();
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

    await signInWithPassword(client.email);

    await expectText(/Check your connection and try again/).finally(() => fetchSpy.mockRestore());
  });

  it('is disabled offline, with the reason', async () => {
    await launchApp({ isConnected: false });

    await expectText(/Reconnect to sign in/);
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('accepts a mailed code that is pasted with a space', async () => {
    await launchApp();
    await fillField('Email', client.email);
    await pressButton('Email me a code');
    await pressButton('Send code');
    await expectText(/^Resend in/);
    const code = await fetchLoginCode(client.email);

    await fillField('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    await expectText('Schedule a flight');
  });

  it('answers a password reset for an unknown address as for a known one', async () => {
    await launchApp();
    await fillField('Email', 'unknown@example.com');

    await pressButton('Forgot password?');
    await pressButton('Send reset link');

    await expectText('Check your email');
  });

  it('turns away a staff account', async () => {
    const staff = await createAccount({ roles: ['staff'] });
    await launchApp();

    await signInWithPassword(staff.email);

    await expectText('This app is for clients');
  });
});

describe('roles', () => {
  it('shows a charter client three tabs', async () => {
    await launchSignedIn(client);

    expect(screen.getAllByLabelText(/ tab$/)).toHaveLength(3);
  });

  it('adds the tab and the data of a new role without another sign-in', async () => {
    await savePlan({ planId: 'midsize-10', name: 'Midsize 10', hours: 10 });
    await launchSignedIn(client);

    await callAsStaff('updateAccount', { userId: client.userId, roles: ['client', 'member'] });

    await openTab('Jet Card');
    await pressButton('Buy a jet card');
    await expectText('Midsize 10');
  });

  it('removes the tab of a removed role', async () => {
    const owner = await createAccount({ roles: ['client', 'owner'] });
    await launchSignedIn(owner);

    await callAsStaff('updateAccount', { userId: owner.userId, roles: ['client'] });

    await waitFor(() => expect(screen.queryByLabelText('Aircraft tab')).toBeNull());
  });

  it('signs out an account that staff disable', async () => {
    await launchSignedIn(client);

    await callAsStaff('updateAccount', { userId: client.userId, status: 'disabled' });

    await expectText(/This account is not active/);
  });
});

describe('concierge block', () => {
  it('saves the concierge as a contact', async () => {
    const { phone } = await launchSignedIn(client);

    await pressButton('Save your concierge to contacts');

    expect(phone.actions).toContainEqual({
      type: 'presentNewContact',
      value: expect.objectContaining(testAccounts.concierge),
    });
  });
});
