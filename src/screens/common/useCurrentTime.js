import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns epoch milliseconds, updated every `intervalMs` and on return from the background, where timers pause. */
export function useCurrentTime(intervalMs = DEFAULT_INTERVAL_MS) {
  const { appState } = useServices();
  const [currentTime, setCurrentTime] = useState(() => Date.now());

  useEffect(() => {
    const updateTime = () => setCurrentTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, intervalMs]);

  return currentTime;
}
