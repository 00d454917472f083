import { useSyncExternalStore } from 'react';

import type { TrackerSnapshot } from '../../tracking/tracker';
import { useRuntime } from '../useRuntime';

/** Re-renders only when the selected value changes; `select` must not create a new object. */
export function useTrackerSnapshot<Value>(select: (snapshot: TrackerSnapshot) => Value): Value {
  const { tracker } = useRuntime();
  return useSyncExternalStore(tracker.subscribe, () => select(tracker.getSnapshot()));
}
