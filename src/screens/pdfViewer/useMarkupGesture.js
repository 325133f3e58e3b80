import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';

import { getTransform } from './useZoom';
import { roundPoint } from '../../utils/markupFormat';
import { findTouchedStrokes } from '../../utils/markupGeometry';
import { convertToPagePoint, isOnPage } from '../../utils/pdfGeometry';

const ERASER_RADIUS = 12;
const MIN_DRAG_DISTANCE = 2;
const MAX_TAP_DISTANCE = 12;
const EMPTY_DRAFT = { lastPoint: null, stroke: null, erasedIds: [] };

/**
 * Returns the one-finger gesture of `tool`. `draftStore` holds the unfinished `stroke` or the `erasedIds`, so that a
 * moving finger re-renders only the strokes, and a whole gesture is one change to undo.
 */
export function useMarkupGesture({ frame, zoom, tool, ink, strokes, onDraw, onErase, onAddNote }) {
  const [draftStore] = useState(() => createStore(() => EMPTY_DRAFT));
  const getPagePoint = (position) => roundPoint(convertToPagePoint(frame, getTransform(zoom), position));
  const discardDraft = () => draftStore.setState(EMPTY_DRAFT);

  function extendDraft(position) {
    const point = getPagePoint(position);
    const { lastPoint, stroke, erasedIds } = draftStore.getState();
    if (tool === 'eraser') {
      const touchedStrokes = findTouchedStrokes(
        strokes.filter(({ id }) => !erasedIds.includes(id)),
        {
          startPoint: lastPoint ?? point,
          endPoint: point,
          radius: ERASER_RADIUS / zoom.scale.get(),
          pageSize: frame.pageSize,
        },
      );
      draftStore.setState({ lastPoint: point, erasedIds: [...erasedIds, ...touchedStrokes.map(({ id }) => id)] });
    } else {
      const points = [...(stroke?.points ?? []), point];
      draftStore.setState({ lastPoint: point, stroke: { type: tool, ...ink, points } });
    }
  }

  function commitDraft() {
    const { stroke, erasedIds } = draftStore.getState();
    if (stroke?.points.some(isOnPage)) {
      onDraw(stroke);
    } else if (erasedIds.length > 0) {
      onErase(erasedIds);
    }
    discardDraft();
  }

  function applyTap(position) {
    const point = getPagePoint(position);
    if (tool !== 'note') {
      extendDraft(position);
      commitDraft();
    } else if (isOnPage(point)) {
      onAddNote(point);
    }
  }

  const dragGesture = Gesture.Pan()
    .withTestId('markup-drag')
    .runOnJS(true)
    .enabled(tool !== 'note')
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => {
      discardDraft();
      extendDraft(event);
    })
    .onUpdate((event) => {
      // A second finger starts a pinch, which must leave no mark.
      if (event.numberOfPointers > 1) {
        discardDraft();
      } else if (draftStore.getState().lastPoint) {
        extendDraft(event);
      }
    })
    .onFinalize((_event, isCompleted) => (isCompleted ? commitDraft() : discardDraft()));

  const tapGesture = Gesture.Tap()
    .withTestId('markup-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => applyTap(event));

  return { draftStore, markupGesture: Gesture.Race(dragGesture, tapGesture) };
}
