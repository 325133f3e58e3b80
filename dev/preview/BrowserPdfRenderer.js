import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

// Precedes the page's content security policy, which would block it.
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text) };</script>`;

async function fetchPageHtml() {
  const response = await fetch(Asset.fromModule(require('../../assets/generated/pdfViewer.html')).uri);
  return (await response.text()).replace('<head>', `<head>${BRIDGE_SCRIPT}`);
}

/** Runs the production pdf.js page in an iframe, with the props of PdfRendererView. */
export default function BrowserPdfRenderer({ ref, onMessage, onTerminate }) {
  const frameRef = useRef(null);
  const [html, setHtml] = useState(null);
  useImperativeHandle(ref, () => ({ postMessage: (text) => frameRef.current.contentWindow.postMessage(text) }), []);

  const reportLoadFailure = useEffectEvent(() => onTerminate());
  const forwardMessage = useEffectEvent(({ source, data }) => {
    if (source === frameRef.current?.contentWindow) {
      onMessage(data);
    }
  });

  useEffect(() => {
    const listener = (event) => forwardMessage(event);
    window.addEventListener('message', listener);
    fetchPageHtml().then(setHtml, () => reportLoadFailure());
    return () => window.removeEventListener('message', listener);
  }, []);

  return html && <iframe ref={frameRef} title="PDF renderer" srcDoc={html} tabIndex={-1} />;
}
