import { useEffect, useState } from 'react';

import { logFailure } from '../../utils/logFailure';
import { evaluateJpeg } from '../../utils/scanPages';
import { EVALUATION_LONG_SIDE } from '../../utils/scanQuality';

// The check runs on the JavaScript thread, so this pause keeps the controls responsive.
const PAUSE_MS = 700;

/** Checks small stills, one at a time, while `isRunning`, because the camera has no frame callback. */
export function useLiveEvaluation(cameraRef, isRunning) {
  const [evaluation, setEvaluation] = useState(null);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let isCurrent = true;
    let timer;

    async function evaluateStill() {
      const [jpegBase64] = await cameraRef.current.captureImage([EVALUATION_LONG_SIDE]);
      if (isCurrent) {
        setEvaluation(evaluateJpeg(jpegBase64));
      }
    }

    function scheduleStill() {
      if (isCurrent) {
        timer = setTimeout(() => evaluateStill().catch(logFailure('Live scan hint')).then(scheduleStill), PAUSE_MS);
      }
    }

    scheduleStill();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [cameraRef, isRunning]);

  return evaluation;
}
