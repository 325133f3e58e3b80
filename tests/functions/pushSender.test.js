import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { requireNative } from '../support/requireNative';

const { createPushSender } = requireNative('./functions/src/adapters/pushSender.js');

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
