import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '../useRuntime';

const DEFAULT_POLL_INTERVAL_MS = 100;

/** Returns a value derived from the phone's clock, and re-renders only when that value changes. */
export function useClockValue<Value extends number | boolean>(
  getValue: (phoneTimeMs: number) => Value,
  pollIntervalMs = DEFAULT_POLL_INTERVAL_MS,
): Value {
  const { clock } = useRuntime().services;
  const subscribe = useCallback(
    (checkValue: () => void) => {
      const intervalId = setInterval(checkValue, pollIntervalMs);
      return () => clearInterval(intervalId);
    },
    [pollIntervalMs],
  );
  return useSyncExternalStore(subscribe, () => getValue(clock.now()));
}
