import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../support/accountBuilders';
import { createQuote, createRequest } from '../support/bookingBuilders';
import { launchApp, launchSignedIn, launchWithLock, quitApp } from '../support/renderApp';
import { fetchMatchingRecords } from '../support/server';
import { createPhone } from '../support/testPhone';
import { expectText, openRequest, openSettings, pressButton, signInWithPassword } from '../support/userActions';

let client;

beforeEach(async () => {
  client = await createAccount();
});

const buildQuoteTap = ({ id, userId, requestId }) => ({
  userId,
  notificationId: `quote:${id}`,
  type: 'quote',
  recordId: requestId,
});

describe('a new quote’s notification', () => {
  it('appears as a banner that opens the request', async () => {
    await launchSignedIn(client);
    await pressButton('Account');
    await pressButton('Notifications');
    await expectText('Nothing yet');
    await pressButton('Back');

    await createQuote(client);
    await pressButton('New quote');

    await expectText('1 quote');
  });

  it('is listed in Notifications', async () => {
    await createQuote(client);
    await launchSignedIn(client);

    await pressButton('Account');
    await pressButton('1 new');

    await expectText(/^Challenger 350 for TEB → ASE/);
  });

  it('opens its record from a cold start, after sign-in', async () => {
    const phone = createPhone();
    phone.push.tapNotification(buildQuoteTap(await createQuote(client)));
    await launchApp({ phone });

    await signInWithPassword(client.email);

    await expectText('1 quote');
  });

  it('opens its record from a cold start, only after unlock', async () => {
    const quote = await createQuote(client);
    const { phone } = await launchWithLock(client);
    await quitApp();
    phone.biometrics.outcomes = ['cancelled'];
    phone.push.tapNotification(buildQuoteTap(quote));
    await launchApp({ phone });
    await expectText('Aurelane is locked');
    expect(screen.queryByText('1 quote', { includeHiddenElements: true })).toBeNull();

    await pressButton('Unlock');

    await expectText('1 quote');
  });
});

describe('push', () => {
  it('sets the badge to the count that it carries', async () => {
    const { phone } = await launchSignedIn(client);

    act(() => phone.push.injectMessage({ userId: client.userId, unreadCount: '3' }));

    expect(phone.push.badge).toBe(3);
  });

  it('is asked for while a request waits for quotes, and registers the phone', async () => {
    await createRequest(client);
    const { phone } = await launchSignedIn(client);
    await openRequest(/Awaiting quotes/);

    await pressButton('Turn on notifications');

    await waitFor(async () =>
      expect(await fetchMatchingRecords('pushTokens', 'userId', client.userId)).toMatchObject([
        phone.push.registrations[0],
      ]),
    );
  });

  it('shows a denial in Profile Settings, with a link to Settings', async () => {
    const phone = createPhone();
    phone.push.permission = 'denied';
    await launchSignedIn(client, { phone });
    await openSettings();

    await pressButton('Open Settings');

    expect(phone.actions).toContainEqual({ type: 'openSettings' });
  });
});
