import { fromByteArray } from 'base64-js';

/**
 * The app's side of the protocol with the pdf.js page. Messages are JSON objects with a `type`:
 *
 *   page: ready                           app: open { byteLength }
 *   page: read { id, begin, end }         app: bytes { id, base64 }
 *   page: opened { pageCount }, or openFailed { reason }
 *   app: request { id, method, parameters }   page: response { id, result or errorName }
 *
 * Requests run one at a time and outlive the page: a restarted page receives the unanswered request again.
 */
export function createPdfRendererClient({ bytes, onOpen, onOpenFailure }) {
  let renderer = null;
  let isOpen = false;
  let queuedRequests = [];
  let activeRequest = null;
  let nextRequestId = 0;

  function sendMessage(message) {
    renderer?.postMessage(JSON.stringify(message));
  }

  function startNextRequest() {
    if (isOpen && !activeRequest && queuedRequests.length > 0) {
      activeRequest = queuedRequests.find(({ isBackground }) => !isBackground) ?? queuedRequests[0];
      dequeueRequest(activeRequest);
      sendMessage(activeRequest.message);
    }
  }

  function dequeueRequest(request) {
    queuedRequests = queuedRequests.filter((queuedRequest) => queuedRequest !== request);
  }

  /** Holds all requests until a page has opened the document again. */
  function suspendRequests() {
    isOpen = false;
    if (activeRequest) {
      queuedRequests.unshift(activeRequest);
      activeRequest = null;
    }
  }

  const messageHandlers = {
    ready() {
      suspendRequests();
      sendMessage({ type: 'open', byteLength: bytes.length });
    },
    read: ({ id, begin, end }) => sendMessage({ type: 'bytes', id, base64: fromByteArray(bytes.subarray(begin, end)) }),
    opened({ pageCount }) {
      if (pageCount === 0) {
        onOpenFailure('damaged');
        return;
      }
      isOpen = true;
      onOpen(pageCount);
      startNextRequest();
    },
    openFailed: ({ reason }) => onOpenFailure(reason),
    response({ id, result, errorName }) {
      if (activeRequest?.message.id !== id) {
        return;
      }
      if (errorName) {
        activeRequest.reject(new Error(`${activeRequest.message.method} failed with ${errorName}`));
      } else {
        activeRequest.resolve(result);
      }
      activeRequest = null;
      startNextRequest();
    },
  };

  return {
    suspendRequests,

    /** Sets the object whose `postMessage(text)` reaches the page, or null while there is none. */
    setRenderer(nextRenderer) {
      renderer = nextRenderer;
    },

    receiveMessage(text) {
      const message = JSON.parse(text);
      messageHandlers[message.type](message);
    },

    /** Calls the page's `method`. A request with `isBackground` waits for all others, and `signal` withdraws one. */
    sendRequest(method, parameters, { signal, isBackground = false } = {}) {
      return new Promise((resolve, reject) => {
        const message = { type: 'request', id: nextRequestId++, method, parameters };
        const request = { message, isBackground, resolve, reject };
        signal?.addEventListener('abort', () => {
          dequeueRequest(request);
          reject(new Error(`${method} was aborted`));
        });
        queuedRequests.push(request);
        startNextRequest();
      });
    },
  };
}
