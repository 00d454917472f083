import type { Clock } from '../services/clock';
import type { FinishedTrip, TrackBuffer, TrackPoint } from '../services/trackBuffer';
import type { Coordinate } from '../utils/geo';
import { HOUR_MS } from '../utils/time';
import { cutTrack, type Track } from './detection/cutTrack';
import {
  type DetectorState,
  type DetectorStep,
  INITIAL_DETECTOR_STATE,
  type TripRange,
} from './detection/detectorState';
import {
  advanceDetector,
  type DetectorEvent,
  flushDetector,
  getDraftStartMs,
} from './detection/tripDetector';

/** The server's limit for one request. */
const BATCH_POINT_COUNT = 1_000;
const THUMBNAIL_POINT_COUNT = 64;
/** A detector this far ahead of the present means that the clock was set back. */
const CLOCK_RESET_MS = HOUR_MS;

export interface RecorderSettings {
  /** The owner of the draft and of the trips cut from it. */
  userId: string | null;
  isPaused: boolean;
}

export interface RecorderState extends RecorderSettings {
  detector: DetectorState;
}

export const INITIAL_RECORDER_STATE: RecorderState = {
  userId: null,
  isPaused: false,
  detector: INITIAL_DETECTOR_STATE,
};

export interface RecorderResult {
  state: RecorderState;
  hasFinishedTrip: boolean;
}

/** Each method writes one transaction. If it rejects, the state passed in is still the stored one. */
export interface Recorder {
  loadState(): Promise<RecorderState>;
  recordEvents(state: RecorderState, events: DetectorEvent[]): Promise<RecorderResult>;
  /** Finishes the trip in progress for its owner, and starts afresh with `settings`. */
  restart(state: RecorderState, settings: RecorderSettings): Promise<RecorderResult>;
}

function sampleRoute(trackPoints: TrackPoint[]): Coordinate[] {
  const lastIndex = trackPoints.length - 1;
  const stride = Math.ceil(lastIndex / (THUMBNAIL_POINT_COUNT - 1));
  return trackPoints
    .filter((_, index) => index % stride === 0 || index === lastIndex)
    .map(({ lat, lon }) => ({ lat, lon }));
}

function splitIntoBatches(trackPoints: TrackPoint[]): TrackPoint[][] {
  return Array.from({ length: Math.ceil(trackPoints.length / BATCH_POINT_COUNT) }, (_, index) =>
    trackPoints.slice(index * BATCH_POINT_COUNT, (index + 1) * BATCH_POINT_COUNT),
  );
}

export function createRecorder(
  trackBuffer: TrackBuffer,
  clock: Clock,
  createId: () => string,
): Recorder {
  function createFinishedTrip(userId: string, range: TripRange, track: Track): FinishedTrip {
    const { trackPoints, firstPoint, lastPoint, distanceM } = track;
    return {
      userId,
      batches: splitIntoBatches(trackPoints),
      trip: {
        id: createId(),
        startMs: firstPoint.timestampMs,
        endMs: lastPoint.timestampMs,
        distanceKm: distanceM / 1000,
        endCoordinate: { lat: lastPoint.lat, lon: lastPoint.lon },
        route: sampleRoute(trackPoints),
        isCyclingDominant: range.isCyclingDominant,
        refusalMessage: null,
      },
    };
  }

  async function saveSteps(ownerId: string | null, steps: DetectorStep[], state: RecorderState) {
    const acceptedPoints = steps.flatMap((step) => step.acceptedPoints);
    const closedRanges = steps.flatMap((step) => step.closedRanges);
    let finishedTrips: FinishedTrip[] = [];
    if (ownerId !== null && closedRanges.length > 0) {
      const draftPoints = [...(await trackBuffer.readDraftPoints()), ...acceptedPoints];
      finishedTrips = closedRanges.flatMap((range) => {
        const track = cutTrack(draftPoints, range);
        return track ? [createFinishedTrip(ownerId, range, track)] : [];
      });
    }
    const draftStartMs = getDraftStartMs(state.detector);
    await trackBuffer.saveRecording({
      recorderState: JSON.stringify(state),
      draftStartMs,
      newDraftPoints: acceptedPoints.filter(
        ({ timestampMs }) => draftStartMs !== null && timestampMs >= draftStartMs,
      ),
      finishedTrips,
    });
    return { state, hasFinishedTrip: finishedTrips.length > 0 };
  }

  function restart(state: RecorderState, { userId, isPaused }: RecorderSettings) {
    const nextState = { userId, isPaused, detector: INITIAL_DETECTOR_STATE };
    return saveSteps(state.userId, [flushDetector(state.detector)], nextState);
  }

  return {
    async loadState() {
      const storedState = await trackBuffer.readRecorderState();
      return storedState ? (JSON.parse(storedState) as RecorderState) : INITIAL_RECORDER_STATE;
    },

    async recordEvents(state, events) {
      const sortedEvents = events
        .filter(({ timestampMs }) => Number.isFinite(timestampMs))
        .sort((first, second) => first.timestampMs - second.timestampMs);
      // An old event alone is a cached fix or a late delivery, and a fix can use satellite time.
      const presentMs = Math.max(clock.now(), sortedEvents.at(-1)?.timestampMs ?? 0);
      if (state.detector.nowMs - presentMs > CLOCK_RESET_MS) return restart(state, state);

      let { detector } = state;
      const steps = sortedEvents.map((event) => {
        const step = advanceDetector(detector, event);
        detector = step.state;
        return step;
      });
      return saveSteps(state.userId, steps, { ...state, detector });
    },

    restart,
  };
}
