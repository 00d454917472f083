export type Activity = 'inVehicle' | 'cycling' | 'running' | 'walking' | 'stationary' | 'unknown';

export interface ActivitySample {
  timestampMs: number;
  activity: Activity;
}

export interface MotionSource {
  /** Sets the only receiver of samples. The background task stays alive until it resolves. */
  setActivityHandler(handler: (samples: ActivitySample[]) => Promise<void>): void;
  /** Safe to repeat. Requires the motion permission. */
  start(): Promise<void>;
  stop(): Promise<void>;
}
