import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { clampTransform, clampValue, convertToPagePoint, getAnchoredTransform } from '../../utils/pdfGeometry';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_RETAINED_SCALE = 1.1;
const MAX_TAP_DISTANCE = 24;
const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

export function getTransform(zoom) {
  'worklet';
  return { scale: zoom.scale.get(), x: zoom.x.get(), y: zoom.y.get() };
}

function setTransform(zoom, { scale, x, y }) {
  'worklet';
  zoom.scale.set(scale);
  zoom.x.set(x);
  zoom.y.set(y);
}

function animateTransform(zoom, { scale, x, y }) {
  'worklet';
  setTransform(zoom, { scale: withTiming(scale), x: withTiming(x), y: withTiming(y) });
}

/** Returns `zoom`, the current page's transform as shared values, and the gestures that change its scale. */
export function useZoom(frame, pageNumber) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const pinchStart = useSharedValue(null);
  const zoom = useMemo(() => ({ scale, x, y }), [scale, x, y]);

  useEffect(() => setTransform(zoom, clampTransform(frame, getTransform(zoom))), [zoom, frame]);
  useEffect(() => setTransform(zoom, IDENTITY_TRANSFORM), [zoom, pageNumber]);

  // The page follows the focal point, so two fingers also pan while one finger draws.
  const pinchGesture = Gesture.Pinch()
    .withTestId('pdf-pinch')
    .onStart(({ focalX, focalY }) => {
      const point = convertToPagePoint(frame, getTransform(zoom), { x: focalX, y: focalY });
      pinchStart.set({ scale: scale.get(), point });
    })
    .onUpdate((event) => {
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers >= 2) {
        const start = pinchStart.get();
        const nextScale = clampValue(start.scale * event.scale, 1, MAX_SCALE);
        setTransform(zoom, getAnchoredTransform(frame, nextScale, start.point, { x: event.focalX, y: event.focalY }));
      }
    })
    .onEnd(() => {
      if (scale.get() < MIN_RETAINED_SCALE) {
        animateTransform(zoom, IDENTITY_TRANSFORM);
      }
    });

  const doubleTapGesture = Gesture.Tap()
    .withTestId('pdf-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => {
      const point = convertToPagePoint(frame, getTransform(zoom), event);
      const zoomedTransform = getAnchoredTransform(frame, DOUBLE_TAP_SCALE, point, event);
      animateTransform(zoom, scale.get() > 1 ? IDENTITY_TRANSFORM : zoomedTransform);
    });

  return { zoom, pinchGesture, doubleTapGesture };
}
