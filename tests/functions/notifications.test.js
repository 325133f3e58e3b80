import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { buildClientMessage } from '@aurelane/domain/message';

import { createAccount, getStaff } from '../support/accountBuilders';
import {
  buildQuoteInput,
  buildRequestInput,
  callAs,
  callAsStaff,
  createFlight,
  createQuote,
  createRequest,
} from '../support/bookingBuilders';
import {
  createAircraft,
  createCard,
  createEmptyLeg,
  createStatement,
  sendStaffMessage,
} from '../support/featureBuilders';
import { requireNative } from '../support/requireNative';
import {
  fetchDocument,
  fetchMail,
  fetchMatchingRecords,
  fetchUserRecords,
  invokeOperation,
  waitUntil,
  writeDocument,
} from '../support/server';

const { createPushSender } = requireNative('./functions/src/adapters/pushSender.js');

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
  ['emptyLeg', 'offer', () => createEmptyLeg()],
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

describe('delivery', () => {
  it('notifies of a message with every toggle off', async () => {
    await writeDocument(`users/${account.userId}`, { notifPrefs: { flight: false, statement: false, offer: false } });

    await sendStaffMessage(account, 'Hello');

    expect(await countNotifications('message')).toBe(1);
  });

  it('mails a repeated quote once', async () => {
    const input = buildQuoteInput(await createRequest(account));

    await invokeOperation('issueQuote', await getStaff(), input);
    await invokeOperation('issueQuote', await getStaff(), input);

    expect(await fetchMail(account.email)).toMatchObject([{ subject: 'Aurelane: New quote' }]);
  });

  it('pushes the unread count without the message text', async () => {
    const client = await createAccount();
    await sendStaffMessage(client, 'First');
    await callAs(client, 'registerPushToken', { token: randomUUID(), platform: 'ios' });

    await sendStaffMessage(client, 'Your passport');

    expect(await fetchPushes(client)).toMatchObject([{ badge: 2, message: 'Operations sent you a message.' }]);
  });

  it('pushes only to the latest user of a token', async () => {
    const formerUser = await createAccount();
    const device = { token: randomUUID(), platform: 'android' };
    await callAs(formerUser, 'registerPushToken', device);
    await callAs(account, 'registerPushToken', device);

    await sendStaffMessage(formerUser, 'Hello');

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

describe('production PushSender', () => {
  const push = {
    devices: [
      { token: 'apple', platform: 'ios' },
      { token: 'google', platform: 'android' },
    ],
    title: 'New message',
    message: 'Text',
    badge: 2,
    data: { type: 'message' },
  };
  let relay;
  let requests;
  let responseStatus;

  beforeEach(async () => {
    requests = [];
    responseStatus = 200;
    relay = createServer(async (request, response) => {
      requests.push({ url: request.url, authorization: request.headers.authorization, body: await json(request) });
      response.writeHead(responseStatus).end('{}');
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
  });

  afterEach(() => {
    relay.close();
  });

  const sendPush = (credentials = '') =>
    createPushSender({
      pushRelayUrl: `http://${credentials}127.0.0.1:${relay.address().port}/`,
      iosBundleId: 'com.aurelane.app',
    }).sendPush(push);

  it('posts in Gorush’s format', async () => {
    await sendPush();

    const content = { title: 'New message', message: 'Text', badge: 2, data: { type: 'message' } };
    const notifications = [
      { ...content, tokens: ['apple'], platform: 1, topic: 'com.aurelane.app' },
      { ...content, tokens: ['google'], platform: 2 },
    ];
    expect(requests).toMatchObject([{ url: '/api/push', body: { notifications } }]);
  });

  it('sends the URL’s credentials as a header', async () => {
    await sendPush('user:secret@');

    expect(requests[0].authorization).toBe(`Basic ${btoa('user:secret')}`);
  });

  it('rejects on an error status', async () => {
    responseStatus = 500;

    await expect(sendPush()).rejects.toThrow('HTTP status 500');
  });

  it('reports that nothing was pushed without a relay', async () => {
    expect(await createPushSender({ pushRelayUrl: 'none' }).sendPush(push)).toBe(false);
  });
});
