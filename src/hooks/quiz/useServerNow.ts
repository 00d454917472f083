import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '../useRuntime';

const MAX_POLL_INTERVAL_MS = 250;

/**
 * Returns the server time rounded down to `resolutionMs`, and re-renders when that changes.
 * Unlike `useNow`, it reads the clock in the same render as a new `clockOffsetMs`.
 */
export function useServerNow(clockOffsetMs: number, resolutionMs: number): number {
  const { clock } = useRuntime().services;
  const getPeriod = () => Math.floor((clock.now() + clockOffsetMs) / resolutionMs);
  const subscribe = useCallback(
    (checkPeriod: () => void) => {
      const intervalId = setInterval(checkPeriod, Math.min(resolutionMs, MAX_POLL_INTERVAL_MS));
      return () => clearInterval(intervalId);
    },
    [resolutionMs],
  );
  return useSyncExternalStore(subscribe, getPeriod) * resolutionMs;
}
