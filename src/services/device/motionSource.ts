import * as TaskManager from 'expo-task-manager';

import { MotionActivity, type MotionActivityTaskData } from '../../../modules/motion-activity';
import type { Unsubscribe } from '../../utils/createEmitter';
import type { Clock } from '../clock';
import type { ActivitySample, MotionSource } from '../motionSource';
import { watchWalking } from './stepHints';

const MOTION_TASK_NAME = 'gilmoa-motion';

export function createDeviceMotionSource(clock: Clock): MotionSource {
  let handleSamples: ((samples: ActivitySample[]) => Promise<void>) | undefined;
  let stopStepHints: Unsubscribe | undefined;
  let lastHintMs = 0;

  // Activity recognition can report `inVehicle` for a minute or more after the user got out.
  // Steps override it while they last; it is then restored, because the user may have been
  // walking through a train.
  function setStepHintsEnabled(isEnabled: boolean): void {
    stopStepHints?.();
    stopStepHints = undefined;
    if (!isEnabled) return;
    stopStepHints = watchWalking((isWalking) => {
      const activity = isWalking ? 'walking' : 'inVehicle';
      lastHintMs = clock.now();
      void handleSamples?.([{ timestampMs: lastHintMs, activity }]);
    });
  }

  TaskManager.defineTask<MotionActivityTaskData>(MOTION_TASK_NAME, async ({ data }) => {
    const latestSample = data.samples.findLast((sample) => sample.activity !== 'unknown');
    if (latestSample) setStepHintsEnabled(latestSample.activity === 'inVehicle');
    // A sample is dated when its activity began, and the detector drops one older than a hint.
    await handleSamples?.(
      data.samples.map(({ timestampMs, activity }) => ({
        timestampMs: Math.max(timestampMs, lastHintMs),
        activity,
      })),
    );
  });

  return {
    setActivityHandler(handler) {
      handleSamples = handler;
    },
    start: () => MotionActivity.startUpdatesAsync(MOTION_TASK_NAME),
    stop() {
      setStepHintsEnabled(false);
      return MotionActivity.stopUpdatesAsync(MOTION_TASK_NAME);
    },
  };
}
