import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns epoch milliseconds, updated every `intervalMs` and on return from the background, where timers pause. */
export function useCurrentTime(intervalMs = DEFAULT_INTERVAL_MS) {
  const [currentTime, setCurrentTime] = useState(() => Date.now());

  useEffect(() => {
    const updateTime = () => setCurrentTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return currentTime;
}
