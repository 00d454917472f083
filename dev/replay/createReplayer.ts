import type { Tracker } from '../../src/tracking/tracker';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import type { DevClock } from '../fakes/devClock';
import { parseActivityCsv, parseTrackCsv } from './parseRecording';
import { emitEntry, type FakeSources, listEntries, type Recording } from './recording';
import { SCENARIOS, type ScenarioName } from './scenarios';

/** The clock follows the replay in steps, because the server rejects a trip in its future. */
const MAX_CLOCK_LAG_MS = 3 * MINUTE_MS;

/** Each replay starts at now, and resolves with the clock at its last fix and the uploads done. */
export interface Replayer {
  replayScenario(name: ScenarioName): Promise<void>;
  replayCsv(trackCsv: string, activityCsv?: string): Promise<void>;
  /** Ends the trip in progress where it is. */
  finishTrip(): Promise<void>;
}

export function createReplayer(
  sources: FakeSources,
  clock: DevClock,
  getTracker: () => Tracker,
): Replayer {
  /** A pause makes the tracker forget its last position, so a new start is not a journey. */
  async function restartTracker(): Promise<void> {
    const tracker = getTracker();
    await tracker.refresh();
    const { state } = tracker.getSnapshot();
    if (state.status === 'off') throw new Error(`Tracking is off: ${state.reason}`);
    await tracker.setPaused(true);
    await tracker.setPaused(false);
  }

  async function finishTrip(): Promise<void> {
    await restartTracker();
    await getTracker().uploadPendingTrips();
  }

  async function replayRecording(recording: Recording): Promise<void> {
    const entries = listEntries(recording);
    const [firstEntry] = entries;
    if (!firstEntry) throw new Error('The recording has no rows');
    await clock.synchronize();
    await restartTracker();

    const offsetMs = clock.now() + SECOND_MS - firstEntry.timestampMs;
    for (const entry of entries) {
      const timestampMs = entry.timestampMs + offsetMs;
      const isLastEntry = entry === entries.at(-1);
      if (isLastEntry || timestampMs - clock.now() > MAX_CLOCK_LAG_MS) {
        await clock.setTime(timestampMs);
      }
      await emitEntry(sources, { ...entry, timestampMs });
    }
    await getTracker().uploadPendingTrips();
  }

  return {
    replayScenario: (name) => replayRecording(SCENARIOS[name]()),
    async replayCsv(trackCsv, activityCsv) {
      const activitySamples = activityCsv ? parseActivityCsv(activityCsv) : [];
      await replayRecording({ fixes: parseTrackCsv(trackCsv), activitySamples });
      // A file can end before the 3 minutes that would end its trip.
      await finishTrip();
    },
    finishTrip,
  };
}
