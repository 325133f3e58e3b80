import { SECOND_MS } from '@aurelane/domain/duration';
import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useInterval(() => setCurrentTime(Date.now()), REFRESH_INTERVAL_MS, { autoInvoke: true });
  return currentTime;
}

/** A constant time for a query's bound, which would otherwise restart its listener on every refresh. */
export function useMountTime() {
  return useState(Date.now)[0];
}
