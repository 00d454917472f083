import type { LocationFix } from '../../src/services/locationSource';
import type { Activity } from '../../src/services/motionSource';
import { calculateDistanceM, type Coordinate } from '../../src/utils/geo';
import { SECOND_MS } from '../../src/utils/time';
import type { Recording } from './recording';

/** Gentle enough to cause no driving event. */
const ACCELERATION_KMH_PER_S = 5;
const DEFAULT_ACCURACY_M = 5;
const STRAIGHT_PATH: Coordinate[] = [
  { lat: 37.5, lon: 127 },
  { lat: 38.5, lon: 127 },
];

type FixOverrides = Partial<Pick<LocationFix, 'speedKmh' | 'accuracyM' | 'isMocked'>>;

/** Synthesizes a recording with one fix per second along a path. */
export interface RecordingBuilder {
  setActivity(activity: Activity): RecordingBuilder;
  /** Takes `speedKmh` within one second and holds it. */
  move(speedKmh: number, durationS: number, overrides?: FixOverrides): RecordingBuilder;
  stand(durationS: number, overrides?: FixOverrides): RecordingBuilder;
  accelerateTo(speedKmh: number): RecordingBuilder;
  /** Holds the current speed until `offsetM` along the path. */
  cruiseTo(offsetM: number): RecordingBuilder;
  /** Lets time pass and covers `distanceM` without any fix. */
  loseSignal(durationS: number, distanceM: number): RecordingBuilder;
  build(): Recording;
}

/** Beyond the end of `path`, continues in the direction of its last segment. */
function locateOnPath(path: Coordinate[], offsetM: number): Coordinate {
  const [from, to] = path;
  if (!from || !to) throw new Error('path must have at least 2 coordinates');
  const lengthM = calculateDistanceM(from, to);
  if (offsetM > lengthM && path.length > 2) return locateOnPath(path.slice(1), offsetM - lengthM);
  const ratio = offsetM / lengthM;
  return {
    lat: from.lat + (to.lat - from.lat) * ratio,
    lon: from.lon + (to.lon - from.lon) * ratio,
  };
}

/** The first fix is one second after `startMs`. */
export function createRecordingBuilder(startMs: number, path = STRAIGHT_PATH): RecordingBuilder {
  const recording: Recording = { fixes: [], activitySamples: [] };
  let timestampMs = startMs;
  let currentOffsetM = 0;
  let currentSpeedKmh = 0;

  function addFix(speedKmh: number, overrides?: FixOverrides): void {
    timestampMs += SECOND_MS;
    currentOffsetM += speedKmh / 3.6;
    currentSpeedKmh = speedKmh;
    recording.fixes.push({
      timestampMs,
      ...locateOnPath(path, currentOffsetM),
      speedKmh,
      accuracyM: DEFAULT_ACCURACY_M,
      isMocked: false,
      ...overrides,
    });
  }

  const builder: RecordingBuilder = {
    setActivity(activity) {
      recording.activitySamples.push({ timestampMs, activity });
      return builder;
    },
    move(speedKmh, durationS, overrides) {
      for (let second = 0; second < durationS; second += 1) addFix(speedKmh, overrides);
      return builder;
    },
    stand: (durationS, overrides) => builder.move(0, durationS, overrides),
    accelerateTo(speedKmh) {
      while (currentSpeedKmh !== speedKmh) {
        const minSpeedKmh = currentSpeedKmh - ACCELERATION_KMH_PER_S;
        const maxSpeedKmh = currentSpeedKmh + ACCELERATION_KMH_PER_S;
        addFix(Math.min(maxSpeedKmh, Math.max(minSpeedKmh, speedKmh)));
      }
      return builder;
    },
    cruiseTo: (offsetM) =>
      builder.move(
        currentSpeedKmh,
        Math.round(((offsetM - currentOffsetM) * 3.6) / currentSpeedKmh),
      ),
    loseSignal(durationS, distanceM) {
      timestampMs += durationS * SECOND_MS;
      currentOffsetM += distanceM;
      return builder;
    },
    build: () => recording,
  };
  return builder;
}
