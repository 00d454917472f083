import type { Clock } from '../../src/services/clock';
import type { DevServer } from '../devServer';

// Smaller differences are network latency, which would make the clock jitter.
const MIN_CORRECTION_MS = 500;

/** System time plus the offset of the dev server's clock. */
export interface DevClock extends Clock {
  /** Moves this clock and the server's, which then runs its due jobs. */
  setTime(timeMs: number): Promise<void>;
  /** Adopts the server's time. */
  synchronize(): Promise<void>;
}

export function createDevClock(devServer: DevServer): DevClock {
  let offsetMs = 0;
  let lastOperation = Promise.resolve();

  // In order, so that a response with the old time cannot undo `setTime`.
  function enqueueRequest(requestServerTime: () => Promise<{ now: string }>): Promise<void> {
    const operation = lastOperation.then(async () => {
      const serverOffsetMs = Date.parse((await requestServerTime()).now) - Date.now();
      if (Math.abs(serverOffsetMs - offsetMs) > MIN_CORRECTION_MS) offsetMs = serverOffsetMs;
    });
    lastOperation = operation.catch(() => {});
    return operation;
  }

  return {
    now: () => Date.now() + offsetMs,
    setTime: (timeMs) =>
      enqueueRequest(() =>
        devServer.request('put', '/dev/clock', { now: new Date(timeMs).toISOString() }),
      ),
    synchronize: () => enqueueRequest(() => devServer.request('get', '/dev/clock')),
  };
}
