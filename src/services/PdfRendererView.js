import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useState } from 'react';
import { WebView } from 'react-native-webview';

// Blob URLs need an origin. The reserved .invalid domain never resolves.
const BASE_URL = 'https://pdf-renderer.invalid/';

// react-native-webview opens a URL outside this list in the system browser, without consulting isPageLoad.
const ALL_ORIGINS = ['*'];

const isPageLoad = ({ url }) => url === BASE_URL;

async function loadPageSource() {
  const asset = await Asset.fromModule(require('../../assets/generated/pdfViewer.html')).downloadAsync();
  return { html: await new File(asset.localUri).text(), baseUrl: BASE_URL };
}

/**
 * Runs the pdf.js page, whose content security policy denies all network access. `ref.postMessage(text)` and
 * `onMessage(text)` carry its messages. After `onTerminate`, the page is gone and the view must be remounted.
 */
export default function PdfRendererView({ ref, onMessage, onTerminate }) {
  const [source, setSource] = useState(null);
  const reportLoadFailure = useEffectEvent(() => onTerminate());

  useEffect(() => {
    loadPageSource().then(setSource, () => reportLoadFailure());
  }, []);

  if (!source) {
    return null;
  }
  return (
    <WebView
      ref={ref}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isPageLoad}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={() => onTerminate()}
      onContentProcessDidTerminate={() => onTerminate()}
      onRenderProcessGone={() => onTerminate()}
      allowFileAccess={false}
      cacheEnabled={false}
      domStorageEnabled={false}
      fraudulentWebsiteWarningEnabled={false}
    />
  );
}
