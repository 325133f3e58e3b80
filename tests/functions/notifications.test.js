import { randomUUID } from 'node:crypto';

import { buildClientMessage } from '@aurelane/domain/message';

import { createAccount, getStaff } from '../support/accountBuilders';
import { createAircraft, createStatement } from '../support/aircraftBuilders';
import {
  buildQuoteInput,
  buildRequestInput,
  callAs,
  callAsStaff,
  createEmptyLeg,
  createFlight,
  createQuote,
  createRequest,
} from '../support/bookingBuilders';
import { createCard } from '../support/cardBuilders';
import { sendStaffMessage } from '../support/messageBuilders';
import { requireNative } from '../support/requireNative';
import {
  dependencies,
  fetchDocument,
  fetchMail,
  fetchMatchingRecords,
  fetchUserRecords,
  invokeOperation,
  waitForNotification,
  waitUntil,
  writeDocument,
} from '../support/server';

const { handleEmptyLegCreated } = requireNative('./functions/src/emptyLegs/publishEmptyLeg.js');

let account;

beforeEach(async () => {
  account = await createAccount({ name: `Client ${randomUUID()}`, roles: ['client', 'member', 'owner'] });
});

const countNotifications = async (type) =>
  (await fetchUserRecords(account, 'notifications')).filter((record) => record.type === type).length;
const fetchPushes = ({ userId }) => fetchMatchingRecords('testPushes', 'data.userId', userId);
const fetchOperationsSubjects = async () =>
  (await fetchMail('operations@example.com'))
    .map(({ subject }) => subject)
    .filter((subject) => subject.includes(account.name));

describe.each([
  ['quote', 'flight', () => createQuote(account)],
  ['flightConfirmed', 'flight', () => createFlight(account)],
  [
    'flightCancelled',
    'flight',
    async () =>
      callAsStaff('cancelFlight', {
        userId: account.userId,
        flightId: (await createFlight(account)).id,
        reason: 'Weather',
      }),
  ],
  ['statement', 'statement', async () => createStatement(await createAircraft(account))],
  ['paymentReceived', 'statement', () => createCard(account)],
])('a %s notification', (type, category, causeEvent) => {
  it('is created', async () => {
    await causeEvent();

    expect(await countNotifications(type)).toBe(1);
  });

  it(`is not created with the ${category} toggle off`, async () => {
    await writeDocument(`users/${account.userId}`, { notifPrefs: { [category]: false } });

    await causeEvent();

    expect(await countNotifications(type)).toBe(0);
  });
});

describe('an empty leg', () => {
  async function runTrigger(emptyLeg) {
    await handleEmptyLegCreated(dependencies, emptyLeg);
    return countNotifications('emptyLeg');
  }

  it('notifies a member once, also when its trigger runs again', async () => {
    const emptyLeg = await createEmptyLeg();
    await waitForNotification(account, 'emptyLeg');

    expect(await runTrigger(emptyLeg)).toBe(1);
  });

  it('does not notify with the offer toggle off', async () => {
    await writeDocument(`users/${account.userId}`, { notifPrefs: { offer: false } });

    expect(await runTrigger(await createEmptyLeg())).toBe(0);
  });

  it('does not notify a charter client', async () => {
    account = await createAccount();

    expect(await runTrigger(await createEmptyLeg())).toBe(0);
  });
});

describe('delivery', () => {
  it('notifies of a message with every toggle off', async () => {
    await writeDocument(`users/${account.userId}`, { notifPrefs: { flight: false, statement: false, offer: false } });

    await sendStaffMessage(account, 'Hello');

    expect(await waitForNotification(account, 'message')).toMatchObject({ body: 'Marcus: Hello' });
  });

  it('mails a repeated quote once', async () => {
    const input = buildQuoteInput(await createRequest(account));

    await invokeOperation('issueQuote', await getStaff(), input);
    await invokeOperation('issueQuote', await getStaff(), input);

    expect(await fetchMail(account.email)).toMatchObject([{ subject: 'Aurelane: New quote' }]);
  });

  it('pushes the unread count without the message text', async () => {
    const client = await createAccount();
    await callAs(client, 'registerPushToken', { token: randomUUID(), platform: 'ios' });
    await sendStaffMessage(client, 'First');

    const { messageId } = await sendStaffMessage(client, 'Your passport');

    const push = await waitUntil(async () =>
      (await fetchPushes(client)).find(({ data }) => data.recordId === messageId),
    );
    expect(push).toMatchObject({ badge: 2, message: 'Operations sent you a message.' });
  });

  it('pushes only to the latest user of a token', async () => {
    const formerUser = await createAccount();
    const device = { token: randomUUID(), platform: 'android' };
    await callAs(formerUser, 'registerPushToken', device);
    await callAs(account, 'registerPushToken', device);

    await createQuote(formerUser);

    expect(await fetchPushes(formerUser)).toEqual([]);
  });

  it('does not fail the operation when mail and push fail', async () => {
    await callAs(account, 'registerPushToken', { token: randomUUID(), platform: 'ios' });
    const failDelivery = () => Promise.reject(new Error('Connection refused'));
    const overrides = {
      mailer: { sendMail: failDelivery },
      pushSender: { sendPush: failDelivery },
      logger: { error: jest.fn() },
    };

    const result = invokeOperation(
      'issueQuote',
      await getStaff(),
      buildQuoteInput(await createRequest(account)),
      overrides,
    );

    await expect(result).resolves.toHaveProperty('quoteId');
  });
});

describe('operations', () => {
  const writeClientMessage = () =>
    writeDocument(`users/${account.userId}/messages/${randomUUID()}`, {
      ...buildClientMessage(account.userId, { body: 'Hello' }),
      sentAt: Date.now(),
    });

  it('is mailed once about a repeated request', async () => {
    const input = buildRequestInput();

    await invokeOperation('submitFlightRequest', account, input);
    await invokeOperation('submitFlightRequest', account, input);

    expect(await fetchOperationsSubjects()).toEqual([expect.stringMatching(/^New request/)]);
  });

  it('is mailed about a client’s message', async () => {
    await writeClientMessage();

    await waitUntil(async () => (await fetchOperationsSubjects()).length > 0);

    expect(await fetchOperationsSubjects()).toEqual([`New message from ${account.name}`]);
  });

  it('clears an unread thread with markClientMessagesRead', async () => {
    await writeClientMessage();
    await waitUntil(async () => (await fetchDocument(`threads/${account.userId}`))?.hasUnread);

    await callAsStaff('markClientMessagesRead', { userId: account.userId });

    expect((await fetchDocument(`threads/${account.userId}`)).hasUnread).toBe(false);
  });
});
