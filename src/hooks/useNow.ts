import { useEffect, useState } from 'react';

import { SECOND_MS } from '../utils/time';
import { useRuntime } from './useRuntime';

/** Re-renders once per `resolutionMs`, so call it in the smallest component that shows the time. */
export function useNow(resolutionMs: number): number {
  const { clock } = useRuntime().services;
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    let renderedPeriod: number | null = null;
    // Polls at least every second, because timers stop in the background while the clock runs on.
    const intervalId = setInterval(
      () => {
        const period = Math.floor(clock.now() / resolutionMs);
        if (period === renderedPeriod) return;
        renderedPeriod = period;
        setNowMs(clock.now());
      },
      Math.min(resolutionMs / 4, SECOND_MS),
    );
    return () => clearInterval(intervalId);
  }, [clock, resolutionMs]);

  return nowMs;
}
