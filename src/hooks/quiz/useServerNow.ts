import { useClockValue } from './useClockValue';

const MAX_POLL_INTERVAL_MS = 250;

/**
 * Returns the server time rounded down to `resolutionMs`, and re-renders when that changes.
 * Unlike `useNow`, it reads the clock in the same render as a new `clockOffsetMs`.
 */
export function useServerNow(clockOffsetMs: number, resolutionMs: number): number {
  return useClockValue(
    (phoneTimeMs) => Math.floor((phoneTimeMs + clockOffsetMs) / resolutionMs) * resolutionMs,
    Math.min(resolutionMs, MAX_POLL_INTERVAL_MS),
  );
}
