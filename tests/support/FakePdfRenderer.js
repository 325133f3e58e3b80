import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { requireNative } from './requireNative';

const FULL_PAGE_REGION = { x: 0, y: 0, width: 1, height: 1 };

/**
 * Stands in for `services.PdfRenderer`. It follows the pdf.js page's protocol, and reads the page count and sizes of the
 * real bytes with pdf-lib. The "terminate" event on its "pdf-renderer" test ID simulates a killed content process.
 */
export default function FakePdfRenderer({ ref, onMessage, onTerminate }) {
  const pagesRef = useRef(null);
  const sendMessage = (message) => onMessage(JSON.stringify(message));

  async function openDocument({ base64 }) {
    try {
      const document = await requireNative('pdf-lib').PDFDocument.load(base64, { ignoreEncryption: true });
      if (document.isEncrypted) {
        return { type: 'openFailed', reason: 'password-protected' };
      }
      pagesRef.current = document.getPages();
      return { type: 'opened', pageCount: pagesRef.current.length };
    } catch {
      return { type: 'openFailed', reason: 'damaged' };
    }
  }

  function createResponse({ id, method, parameters: { pageNumber, region = FULL_PAGE_REGION } }) {
    const { width, height } = pagesRef.current[pageNumber - 1].getSize();
    const results = {
      renderPage: { uri: `data:,page-${pageNumber}`, aspectRatio: width / height, region },
      extractText: `Text of page ${pageNumber}`,
    };
    return { type: 'response', id, result: results[method] };
  }

  const messageHandlers = {
    open: ({ byteLength }) => ({ type: 'read', id: 0, begin: 0, end: byteLength }),
    bytes: openDocument,
    request: createResponse,
  };

  useImperativeHandle(ref, () => ({
    async postMessage(text) {
      const message = JSON.parse(text);
      sendMessage(await messageHandlers[message.type](message));
    },
  }));

  const reportReady = useEffectEvent(() => sendMessage({ type: 'ready' }));
  useEffect(() => {
    reportReady();
  }, []);

  return <View testID="pdf-renderer" onTerminate={onTerminate} />;
}
