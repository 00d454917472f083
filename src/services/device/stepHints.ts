import { Pedometer } from 'expo-sensors';

import type { Unsubscribe } from '../../utils/createEmitter';
import { SECOND_MS } from '../../utils/time';

// Road vibration causes isolated steps; this many without a pause means that the user is on foot.
const MIN_WALKING_STEP_COUNT = 20;
const STEP_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * Calls `listener` when sustained steps start and stop. expo-sensors delivers steps only in the
 * foreground, so leaving the app counts as a stop.
 */
export function watchWalking(listener: (isWalking: boolean) => void): Unsubscribe {
  let isWalking = false;
  let baselineStepCount: number | null = null;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function setWalking(value: boolean): void {
    if (value === isWalking) return;
    isWalking = value;
    listener(value);
  }

  // `steps` is cumulative, and the first event after a pause includes steps taken during it.
  const subscription = Pedometer.watchStepCount(({ steps }) => {
    baselineStepCount ??= steps;
    if (steps - baselineStepCount >= MIN_WALKING_STEP_COUNT) setWalking(true);

    clearTimeout(stopTimer);
    stopTimer = setTimeout(() => {
      baselineStepCount = null;
      setWalking(false);
    }, STEP_TIMEOUT_MS);
  });

  return () => {
    clearTimeout(stopTimer);
    subscription.remove();
  };
}
