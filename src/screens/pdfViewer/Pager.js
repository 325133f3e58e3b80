import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import NotePin from './NotePin';
import PageFailure from './PageFailure';
import { getPageFrame } from './pageFrame';
import PageSlide from './PageSlide';
import PageTouchArea from './PageTouchArea';
import { useMarkupGesture } from './useMarkupGesture';
import { usePagePan } from './usePagePan';
import { useZoom } from './useZoom';
import { useZoomedRegion } from './useZoomedRegion';
import { createPdfPageStore, getAdjacentPageNumbers } from '../../utils/pdfPageStore';

/** The current page between its neighbours, with the gestures that zoom, turn and mark it. */
export default function Pager({
  client,
  pageNumber,
  pageCount,
  viewport,
  markup,
  tool,
  ink,
  onSelectPage,
  onOpenNote,
}) {
  const [pageStore] = useState(() => createPdfPageStore(client));
  const { pages, detail, loadView } = useStore(pageStore);
  const page = pages[pageNumber];
  // A new frame reloads a zoomed view, so depending on `page` itself would retry a failed page in a loop.
  const aspectRatio = page?.aspectRatio;
  const frame = useMemo(() => getPageFrame(viewport, { aspectRatio }), [viewport, aspectRatio]);
  const { zoom, pinchGesture, doubleTapGesture } = useZoom(frame, pageNumber);
  const { scrollPosition, panGesture } = usePagePan({ frame, zoom, pageNumber, pageCount, onSelectPage });
  const zoomedRegion = useZoomedRegion(frame, zoom, pageNumber);

  const { width, height, scale: pixelRatio } = useWindowDimensions();
  const view = useMemo(
    () => ({ pageNumber, pageCount, zoomedRegion, maxWidth: width * pixelRatio, maxHeight: height * pixelRatio }),
    [pageNumber, pageCount, zoomedRegion, width, height, pixelRatio],
  );
  useEffect(() => {
    loadView(view);
  }, [loadView, view]);

  const getStrokes = (number) => markup.marks.filter((mark) => mark.pageNumber === number && mark.type !== 'note');
  const notes = markup.marks.filter((mark) => mark.pageNumber === pageNumber && mark.type === 'note');
  const addNote = (point) => onOpenNote({ id: randomUUID(), type: 'note', pageNumber, point, text: '' });
  const { draftStore, markupGesture } = useMarkupGesture({
    frame,
    zoom,
    tool,
    ink,
    strokes: getStrokes(pageNumber),
    onDraw: (stroke) => markup.putMark({ id: randomUUID(), pageNumber, ...stroke }),
    onErase: markup.removeMarks,
    onAddNote: addNote,
  });
  const canEdit = Boolean(page?.uri) && markup.status === 'ready';
  const isMarking = canEdit && tool !== 'move';
  const toolGesture = isMarking ? markupGesture : Gesture.Race(panGesture, doubleTapGesture);
  const slideNumbers = pageCount > 0 ? getAdjacentPageNumbers(pageNumber, pageCount) : [pageNumber];

  if (page?.hasFailed) {
    return <PageFailure pageNumber={pageNumber} onRetry={() => loadView(view)} />;
  }
  return (
    <>
      {slideNumbers.map((number) => (
        <PageSlide
          key={number}
          pageNumber={number}
          isCurrent={number === pageNumber}
          page={pages[number]}
          detail={detail}
          strokes={getStrokes(number)}
          draftStore={draftStore}
          viewport={viewport}
          zoom={zoom}
          scrollPosition={scrollPosition}
        />
      ))}
      {/* An updated native handler keeps the options that its new gesture omits, so a tool change remounts it. */}
      {pageCount > 0 && (
        <PageTouchArea
          key={isMarking ? tool : 'move'}
          client={client}
          gesture={Gesture.Simultaneous(pinchGesture, toolGesture)}
          pageNumber={pageNumber}
          pageCount={pageCount}
          canEdit={canEdit}
          onAddNote={addNote}
        />
      )}
      {page &&
        notes.map((note) => (
          <NotePin
            key={note.id}
            note={note}
            frame={frame}
            zoom={zoom}
            scrollPosition={scrollPosition}
            tool={tool}
            onOpen={() => onOpenNote(note)}
            onErase={() => markup.removeMarks([note.id])}
          />
        ))}
    </>
  );
}
