import { useEffect } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '../../utils/time';
import { useOnForeground } from '../useOnForeground';
import { useRuntime } from '../useRuntime';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

/** Gives the tracker the time while the app is open, so a trip can end without another fix. */
export function useTrackerLifecycle(): void {
  const { tracker } = useRuntime();

  useOnForeground(() => void tracker.refresh());
  useEffect(() => {
    void tracker.refresh();
    const intervalId = setInterval(() => {
      if (AppState.currentState === 'active') void tracker.tick();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [tracker]);
}
