export interface LocationFix {
  timestampMs: number;
  lat: number;
  lon: number;
  /** Null when the device reports no speed. Android reports an unknown speed as 0. */
  speedKmh: number | null;
  /** Null when the device reports no valid accuracy. */
  accuracyM: number | null;
  isMocked: boolean;
}

/** `idle` delivers a fix per 100 m at low power; `active` delivers one per second. */
export type SamplingMode = 'idle' | 'active';

export interface LocationSource {
  /** Sets the only receiver of fixes. The background task stays alive until it resolves. */
  setFixHandler(handler: (fixes: LocationFix[]) => Promise<void>): void;
  /** Starts updates or changes their sampling mode. Safe to repeat, also in the background. */
  start(samplingMode: SamplingMode): Promise<void>;
  stop(): Promise<void>;
}
