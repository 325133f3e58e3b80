import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DocumentView from './DocumentView';
import OpenFailure from './OpenFailure';
import { useMarkup } from './useMarkup';
import { usePdfDocument } from './usePdfDocument';
import { useServices } from '../../context/ServicesContext';
import { layout } from '../../styles/tokens';

/**
 * Shows the PDF in `bytes` with thumbnails and private markup. `loadMarkup()` resolves to the JSON text that
 * `saveMarkup(json)` last received, or to null. Give each document its own `key`: it is loaded only on mount.
 */
export default function PdfViewer({ bytes, loadMarkup, saveMarkup, onPageChange, onSaveFailureChange, onShare }) {
  const { PdfRenderer } = useServices();
  const { client, pageCount, failureReason, rendererKey, rendererProps, retryOpen } = usePdfDocument(bytes);
  const markup = useMarkup({ loadMarkup, saveMarkup });
  const [pageNumber, setPageNumber] = useState(1);

  const reportPage = useEffectEvent((page) => onPageChange(page));
  useEffect(() => {
    if (pageCount > 0) {
      reportPage({ pageNumber, pageCount });
    }
  }, [pageNumber, pageCount]);

  const reportSaveFailure = useEffectEvent((hasSaveFailed) => onSaveFailureChange(hasSaveFailed));
  useEffect(() => {
    reportSaveFailure(markup.hasSaveFailed);
  }, [markup.hasSaveFailed]);

  if (failureReason) {
    return <OpenFailure reason={failureReason} onRetry={retryOpen} onShare={onShare} />;
  }
  return (
    <View style={layout.fill}>
      <View aria-hidden style={styles.renderer}>
        <PdfRenderer key={rendererKey} {...rendererProps} />
      </View>
      <DocumentView
        client={client}
        markup={markup}
        pageNumber={pageNumber}
        pageCount={pageCount}
        onSelectPage={setPageNumber}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The renderer only produces images, but a WebView outside the view hierarchy may be suspended.
  renderer: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden', pointerEvents: 'none' },
});
