import { createPdfRendererClient } from '../../src/utils/pdfRendererClient';

const OPENED_MESSAGE = { type: 'opened', pageCount: 9 };

function createTestClient() {
  const sentMessages = [];
  const client = createPdfRendererClient({ bytes: new Uint8Array(8), onOpen: jest.fn(), onOpenFailure: jest.fn() });
  client.setRenderer({ postMessage: (text) => sentMessages.push(JSON.parse(text)) });
  return { client, sentMessages, deliverMessage: (message) => client.receiveMessage(JSON.stringify(message)) };
}

describe('createPdfRendererClient', () => {
  it('sends a request ahead of an earlier background request', () => {
    const { client, sentMessages, deliverMessage } = createTestClient();
    client.sendRequest('renderPage', { pageNumber: 7 }, { isBackground: true });
    client.sendRequest('renderPage', { pageNumber: 1 });

    deliverMessage(OPENED_MESSAGE);

    expect(sentMessages).toMatchObject([{ parameters: { pageNumber: 1 } }]);
  });

  it('never sends an aborted request', async () => {
    const { client, sentMessages, deliverMessage } = createTestClient();
    const abortController = new AbortController();
    const request = client.sendRequest('renderPage', { pageNumber: 7 }, { signal: abortController.signal });

    abortController.abort();
    deliverMessage(OPENED_MESSAGE);

    await expect(request).rejects.toThrow('renderPage was aborted');
    expect(sentMessages).toEqual([]);
  });

  it('sends an unanswered request again to a restarted page', () => {
    const { client, sentMessages, deliverMessage } = createTestClient();
    deliverMessage(OPENED_MESSAGE);
    client.sendRequest('renderPage', { pageNumber: 1 });
    const [requestMessage] = sentMessages;

    deliverMessage({ type: 'ready' });
    deliverMessage(OPENED_MESSAGE);

    expect(sentMessages).toEqual([requestMessage, { type: 'open', byteLength: 8 }, requestMessage]);
  });
});
