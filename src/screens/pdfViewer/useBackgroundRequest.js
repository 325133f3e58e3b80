import { useEffect, useState } from 'react';

/**
 * Returns the result of the renderer's `method` for `pageNumber`, or null while it is pending or if it failed.
 * `options` must be referentially stable.
 */
export function useBackgroundRequest(client, method, pageNumber, options) {
  const [response, setResponse] = useState(null);

  useEffect(() => {
    const abortController = new AbortController();
    client.sendRequest(method, { pageNumber, ...options }, { signal: abortController.signal, isBackground: true }).then(
      (result) => setResponse({ pageNumber, result }),
      () => setResponse(null),
    );
    return () => abortController.abort();
  }, [client, method, pageNumber, options]);

  return response?.pageNumber === pageNumber ? response.result : null;
}
