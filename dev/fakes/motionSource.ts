import type { ActivitySample, MotionSource } from '../../src/services/motionSource';

export interface FakeMotionSource extends MotionSource {
  isStarted(): boolean;
  /** Delivers `sample` if the source is started, and resolves once it is handled. */
  emitSample(sample: ActivitySample): Promise<void>;
}

export function createFakeMotionSource(): FakeMotionSource {
  let handleSamples: ((samples: ActivitySample[]) => Promise<void>) | null = null;
  let isStarted = false;

  return {
    setActivityHandler(handler) {
      handleSamples = handler;
    },
    async start() {
      isStarted = true;
    },
    async stop() {
      isStarted = false;
    },
    isStarted: () => isStarted,
    async emitSample(sample) {
      if (isStarted) await handleSamples?.([sample]);
    },
  };
}
