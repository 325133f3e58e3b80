import { useRef, useState } from 'react';

import { createPdfRendererClient } from '../../utils/pdfRendererClient';

const MAX_RESTART_COUNT = 2;
const RESTART_WINDOW_MS = 60_000;

/**
 * Opens `bytes` in the PdfRenderer that receives `rendererKey` and `rendererProps`. `pageCount` is 0 until then.
 * A terminated renderer is restarted, unless it keeps terminating.
 */
export function usePdfDocument(bytes) {
  const [pageCount, setPageCount] = useState(0);
  const [failureReason, setFailureReason] = useState(null);
  const [rendererKey, setRendererKey] = useState(0);
  const restartTimesRef = useRef([]);
  const [client] = useState(() =>
    createPdfRendererClient({ bytes, onOpen: setPageCount, onOpenFailure: setFailureReason }),
  );

  function restartRenderer() {
    client.suspendRequests();
    const recentTimes = restartTimesRef.current.filter((time) => Date.now() - time < RESTART_WINDOW_MS);
    if (recentTimes.length >= MAX_RESTART_COUNT) {
      setFailureReason('renderer-failed');
      return;
    }
    restartTimesRef.current = [...recentTimes, Date.now()];
    setRendererKey((key) => key + 1);
  }

  function retryOpen() {
    restartTimesRef.current = [];
    setFailureReason(null);
  }

  const rendererProps = { ref: client.setRenderer, onMessage: client.receiveMessage, onTerminate: restartRenderer };
  return { client, pageCount, failureReason, rendererKey, rendererProps, retryOpen };
}
