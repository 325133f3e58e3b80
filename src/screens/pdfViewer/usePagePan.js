import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getTransform } from './useZoom';
import { clampTransform, clampValue, getPanLimits } from '../../utils/pdfGeometry';

const MAX_OVERSCROLL_PAGES = 0.12;
const FLING_PROJECTION_SECONDS = 0.3;
const PAGE_TURN_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/**
 * Returns the one-finger gesture that pans a zoomed page and turns an unzoomed one. `scrollPosition` is the
 * fractional page number at the centre of the viewport.
 */
export function usePagePan({ frame, zoom, pageNumber, pageCount, onSelectPage }) {
  const scrollPosition = useSharedValue(pageNumber);

  useEffect(() => {
    const isAdjacent = Math.abs(scrollPosition.get() - pageNumber) <= 1;
    scrollPosition.set(isAdjacent ? withTiming(pageNumber, PAGE_TURN_TIMING) : pageNumber);
  }, [scrollPosition, pageNumber]);

  const panGesture = Gesture.Pan()
    .withTestId('pdf-pan')
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = getTransform(zoom);
      // Setting the scale too would cancel a double-tap animation partway.
      const pannedTransform = clampTransform(frame, { scale, x: x + changeX, y: y + changeY });
      zoom.x.set(pannedTransform.x);
      zoom.y.set(pannedTransform.y);
      if (scale === 1) {
        const position = scrollPosition.get() - changeX / frame.viewport.width;
        scrollPosition.set(clampValue(position, 1 - MAX_OVERSCROLL_PAGES, pageCount + MAX_OVERSCROLL_PAGES));
      }
    })
    .onEnd(({ translationX, velocityX, velocityY }, isCompleted) => {
      let nextPageNumber = pageNumber;
      if (isCompleted && zoom.scale.get() > 1) {
        const limits = getPanLimits(frame, zoom.scale.get());
        zoom.x.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }));
        zoom.y.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }));
      } else if (isCompleted) {
        const projectedPages = (translationX + velocityX * FLING_PROJECTION_SECONDS) / frame.viewport.width;
        nextPageNumber = clampValue(pageNumber - Math.sign(Math.round(projectedPages)), 1, pageCount);
        scheduleOnRN(onSelectPage, nextPageNumber);
      }
      scrollPosition.set(withTiming(nextPageNumber, PAGE_TURN_TIMING));
    });

  return { scrollPosition, panGesture };
}
