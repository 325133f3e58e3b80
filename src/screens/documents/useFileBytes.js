import { useEffect, useState } from 'react';

import { useIsOnline } from '../../context/queryHooks';
import { useSession } from '../../context/SessionContext';

/** Loads the file at `key` from the phone or the server. A failed load runs again when the connection changes. */
export function useFileBytes(key) {
  const { fileStore } = useSession();
  const isOnline = useIsOnline();
  const [storedState, setState] = useState({ key });
  const [attemptCount, setAttemptCount] = useState(0);
  const { bytes = null, error = null, fraction = null } = storedState.key === key ? storedState : {};
  const isLoaded = bytes !== null;

  useEffect(() => {
    let isCurrent = true;
    const updateState = (state) => isCurrent && setState({ key, ...state });
    if (!isLoaded) {
      fileStore
        .loadFile(key, (loadedFraction) => updateState({ fraction: loadedFraction }))
        .then(
          (loadedBytes) => updateState({ bytes: loadedBytes }),
          (loadError) => updateState({ error: loadError }),
        );
    }
    return () => {
      isCurrent = false;
    };
  }, [fileStore, key, attemptCount, isOnline, isLoaded]);

  function retryLoad() {
    setState({ key });
    setAttemptCount(attemptCount + 1);
  }

  return { bytes, error, fraction, retryLoad };
}
