import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import InkSheet from './InkSheet';
import MarkupFailure from './MarkupFailure';
import MarkupToolbar from './MarkupToolbar';
import { DEFAULT_INKS, TOOLS } from './markupTools';
import NoteSheet from './NoteSheet';
import Pager from './Pager';
import ThumbnailStrip from './ThumbnailStrip';
import ToolHint from './ToolHint';

export default function DocumentView({ markup, ...pageProps }) {
  const [viewport, setViewport] = useState(null);
  const [tool, setTool] = useState('move');
  const [inks, setInks] = useState(DEFAULT_INKS);
  const [isInkSheetOpen, setIsInkSheetOpen] = useState(false);
  const [openNote, setOpenNote] = useState(null);

  function measureViewport({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen is laid out with no size.
    if (width > 0 && height > 0) {
      setViewport({ width, height });
    }
  }

  return (
    <>
      <View testID="pdf-viewport" onLayout={measureViewport} style={styles.viewport}>
        {viewport && (
          <Pager
            {...pageProps}
            viewport={viewport}
            markup={markup}
            tool={tool}
            ink={inks[tool]}
            onOpenNote={setOpenNote}
          />
        )}
        {Boolean(TOOLS[tool].hint) && <ToolHint key={tool} text={TOOLS[tool].hint} />}
      </View>
      <ThumbnailStrip {...pageProps} />
      {markup.status === 'failed' && <MarkupFailure action="load" onRetry={markup.loadMarks} />}
      {markup.hasSaveFailed && <MarkupFailure action="save" onRetry={markup.saveMarks} />}
      <MarkupToolbar
        selectedTool={tool}
        inks={inks}
        canEdit={markup.status === 'ready' && pageProps.pageCount > 0}
        canUndo={markup.undoStack.length > 0}
        onSelectTool={setTool}
        onOpenInkOptions={() => setIsInkSheetOpen(true)}
        onUndo={markup.undoChange}
      />
      {isInkSheetOpen && (
        <InkSheet
          tool={tool}
          ink={inks[tool]}
          onChange={(ink) => setInks({ ...inks, [tool]: ink })}
          onClose={() => setIsInkSheetOpen(false)}
        />
      )}
      {openNote && (
        <NoteSheet
          savedText={openNote.text}
          onSave={(text) => markup.putMark({ ...openNote, text })}
          onDelete={() => markup.removeMarks([openNote.id])}
          onClose={() => setOpenNote(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
