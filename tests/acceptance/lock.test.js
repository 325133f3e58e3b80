import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import testAccounts from '../../dev/testAccounts.json';
import { createAccount } from '../support/accountBuilders';
import {
  launchApp,
  launchSignedIn,
  launchWithLock,
  leaveAndReturn,
  setAppStatus,
  setConnected,
} from '../support/renderApp';
import { fetchDocument, fetchUserRecords } from '../support/server';
import { createPhone, getLastAction } from '../support/testPhone';
import {
  enterPassenger,
  expectRecords,
  expectText,
  fillField,
  openSettings,
  pressButton,
  signInWithPassword,
} from '../support/userActions';

let client;

beforeEach(async () => {
  client = await createAccount();
});

describe('with the lock on', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await launchWithLock(client));
  });

  it.each([
    ['on return from the background (check 8)', () => leaveAndReturn()],
    ['on launch', () => launchApp({ phone })],
  ])('prompts before any data is shown %s', async (_, reopenApp) => {
    let answerPrompt;
    phone.biometrics.outcomes = [new Promise((resolve) => (answerPrompt = resolve))];

    await reopenApp();

    await waitFor(() => expect(phone.biometrics.promptCount).toBe(1));
    expect(screen.queryByText('Eleanor')).toBeNull();
    await act(async () => answerPrompt('success'));
    await expectText('Eleanor');
  });

  it('prompts once for each lock, although the prompt changes the app’s status', async () => {
    phone.biometrics.outcomes = ['cancelled'];

    await leaveAndReturn();

    await expectText('Use your face, fingerprint or passcode.');
    expect(phone.biometrics.promptCount).toBe(1);
  });

  it('covers the content, without locking, while the app is inactive', async () => {
    await setAppStatus('inactive');
    expect(screen.queryByText('Eleanor')).toBeNull();

    await setAppStatus('active');

    expect(phone.biometrics.promptCount).toBe(0);
    await expectText('Eleanor');
  });

  it('protects the app-switcher image', () => {
    expect(getLastAction(phone, 'setProtected')).toBe(true);
  });

  it('keeps a half-filled form', async () => {
    await pressButton('Schedule a flight');
    await fillField('Notes for operations', 'Three sets of skis');

    await leaveAndReturn();

    expect(await screen.findByLabelText('Notes for operations')).toHaveDisplayValue('Three sets of skis');
  });

  it('signs out after three failures, across a restart', async () => {
    phone.biometrics.outcomes = ['failed', 'failed', 'failed'];
    await leaveAndReturn();
    await expectText(/2 tries left/);
    await launchApp({ phone });
    await expectText(/1 try left/);

    await pressButton('Unlock');

    await expectText(/We signed you out after three failed tries/);
  });

  it('falls back to the passcode when biometrics are removed', async () => {
    phone.biometrics.enrolledLevel = 'passcode';

    await leaveAndReturn();

    await expectText('Eleanor');
    expect(phone.biometrics.promptCount).toBe(1);
  });

  it('requires sign-in when the passcode is removed too', async () => {
    phone.biometrics.enrolledLevel = 'none';

    await leaveAndReturn();

    await expectText(/no longer has a passcode/);
  });

  it('keeps queued work through a sign-out from the lock, for its own user only', async () => {
    const otherClient = await createAccount({ name: 'Daniel Okafor' });
    await pressButton('Passengers');
    await pressButton('Add passenger');
    await setConnected(false);
    await enterPassenger();
    await pressButton('Save passenger');
    await expectText('Waiting to send');
    phone.biometrics.outcomes = ['cancelled'];
    await leaveAndReturn();
    await pressButton('Sign out');
    await setConnected(true);

    await signInWithPassword(otherClient.email);
    await pressButton('Not now');
    await openSettings();
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await signInWithPassword(client.email);

    await expectRecords(client, 'passengers', [{ fullName: 'Sofia Lindqvist' }]);
    expect(await fetchUserRecords(otherClient, 'passengers')).toEqual([]);
  });
});

describe('lock setup', () => {
  it('reaches Home when the setting is written while the profile is still loading', async () => {
    const { services } = await launchApp({
      prepareServices: ({ auth }) => auth.signInWithPassword(client.email, testAccounts.password),
    });

    await services.database.updateRecord(`users/${client.userId}`, { biometricLock: true });

    await expectText('Schedule a flight');
  });

  it('is offered the first time only', async () => {
    const { phone } = await launchApp({ phone: createPhone({ enrolledLevel: 'biometric' }) });
    await signInWithPassword(client.email);
    await pressButton('Not now');
    await expectText('Eleanor');

    await launchApp({ phone });

    await expectText('Eleanor');
  });
});

describe('Profile Settings', () => {
  beforeEach(async () => {
    await launchSignedIn(client);
    await openSettings();
  });

  it('disables the lock with a note when nothing is enrolled', async () => {
    await expectText(/Set up a face or fingerprint/);
    expect(screen.getByLabelText('Biometric lock')).toBeDisabled();
  });

  it('saves a notification toggle', async () => {
    fireEvent(await screen.findByLabelText('Empty-leg offers'), 'valueChange', false);

    await waitFor(async () =>
      expect((await fetchDocument(`users/${client.userId}`)).notifPrefs).toEqual({
        flight: true,
        statement: true,
        offer: false,
      }),
    );
  });

  it('records a request to delete the account', async () => {
    await pressButton('Delete my account');
    await pressButton('Request deletion');

    await expectText('Deletion requested');
  });
});
