import { assertStorableFile } from '../utils/assertStorableFile';
import { createReasonError } from '../utils/reasonError';

const TRANSFER_TIMEOUT_MS = 10 * 60_000;

// XMLHttpRequest reports progress in both directions, which fetch does not.
function sendRequest({ method, url, idToken, body, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const rejectAsUnreachable = () => reject(new Error(`${method} ${url} did not complete`));
    (body ? request.upload : request).addEventListener(
      'progress',
      ({ loaded, total }) => total > 0 && onProgress?.(loaded / total),
    );
    request.addEventListener('load', () =>
      resolve({ status: request.status, bytes: new Uint8Array(request.response) }),
    );
    request.addEventListener('error', rejectAsUnreachable);
    request.addEventListener('timeout', rejectAsUnreachable);
    request.open(method, url);
    request.timeout = TRANSFER_TIMEOUT_MS;
    request.responseType = 'arraybuffer';
    request.setRequestHeader('Authorization', `Bearer ${idToken}`);
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.send(body);
  });
}

/** The MediaStore on the `transferMedia` function. `options.onProgress` receives a fraction from 0 to 1. */
export function createMediaStore({ auth, functionsUrl }) {
  /** The URL answers only a request that carries its user's ID token. */
  const getUrl = (key) => `${functionsUrl}/transferMedia?key=${encodeURIComponent(key)}`;

  async function transferFile(method, key, options) {
    await auth.authStateReady();
    const { status, bytes } = await sendRequest({
      method,
      url: getUrl(key),
      idToken: await auth.currentUser.getIdToken(),
      ...options,
    });
    if (status < 300) {
      return bytes;
    }
    const { reason } = JSON.parse(new TextDecoder().decode(bytes));
    const message = `${method} ${key} returned HTTP status ${status}`;
    throw reason && reason !== 'unauthenticated' ? createReasonError(reason, message) : new Error(message);
  }

  return {
    url: getUrl,
    get: (key, options) => transferFile('GET', key, options),
    async put(key, bytes, options) {
      assertStorableFile(bytes);
      await transferFile('PUT', key, { ...options, body: bytes });
    },
  };
}
