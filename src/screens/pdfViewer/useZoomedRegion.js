import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getTransform } from './useZoom';
import { getVisibleRegion } from '../../utils/pdfGeometry';

const DEBOUNCE_MS = 100;

/** Returns the region of the page that was visible when `zoom` last stopped changing, or null if it was unzoomed. */
export function useZoomedRegion(frame, zoom, pageNumber) {
  const [settledZoom, setSettledZoom] = useState(null);
  const timerRef = useRef(null);

  const scheduleUpdate = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      const transform = getTransform(zoom);
      setSettledZoom(transform.scale > 1 ? { pageNumber, transform } : null);
    }, DEBOUNCE_MS);
  }, [zoom, pageNumber]);

  useAnimatedReaction(
    () => getTransform(zoom),
    () => scheduleOnRN(scheduleUpdate),
  );
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return useMemo(
    () => (settledZoom?.pageNumber === pageNumber ? getVisibleRegion(frame, settledZoom.transform) : null),
    [frame, settledZoom, pageNumber],
  );
}
