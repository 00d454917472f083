import { createRecordingBuilder } from '../replay/createRecordingBuilder';
import { measureTargets } from './measureTargets';

// 10 m per second for 400 s.
const { fixes } = createRecordingBuilder(0).move(36, 400).build();

function createLeg(mode, overrides = {}) {
  const [start, end] = [0, 400_000].map((timestampMs) => new Date(timestampMs).toISOString());
  return { mode, start, end, routeKm: 4, ...overrides };
}

/** A scored car trip over the first `fixCount` fixes. */
function createTrip(fixCount, overrides = {}) {
  const trackPoints = fixes.slice(0, fixCount);
  return {
    trackPoints,
    startMs: 1000,
    endMs: fixCount * 1000,
    endCoordinate: trackPoints.at(-1),
    scoredDistanceKm: fixCount / 100,
    mode: 'car',
    isRejected: false,
    ...overrides,
  };
}

function measureTrack(legs, trips) {
  return measureTargets([{ trackName: 'track', fixes, legs, trips, activeSamplingRatio: 1 }]);
}

it('counts a leg without a trip as missed', () => {
  expect(measureTrack([createLeg('BUS')], []).detectedLegs).toEqual({ count: 0, total: 1 });
});

it('leaves out a leg that the recording covers only in part', () => {
  expect(measureTrack([createLeg('BUS', { complete: false })], []).detectedLegs.total).toBe(0);
});

it.each([
  [190, 0],
  [210, 1],
])('counts %d of 400 fixes as %d half-recorded legs', (fixCount, expectedCount) => {
  const { halfRecordedLegs } = measureTrack([createLeg('BUS')], [createTrip(fixCount)]);

  expect(halfRecordedLegs.count).toBe(expectedCount);
});

it('counts a trip during a walk as false', () => {
  expect(measureTrack([createLeg('WALKING')], [createTrip(400)]).falseTripCount).toBe(1);
});

it('measures the distance and parking errors of a car trip that ends early', () => {
  const measurements = measureTrack([createLeg('CAR')], [createTrip(380)]);

  expect(measurements.medianCarDistanceError).toBeCloseTo(0.05);
  expect(measurements.medianParkingErrorM).toBeCloseTo(200);
});

it('counts a bus ride scored as a car trip as the wrong mode', () => {
  const { rightModeLegs } = measureTrack([createLeg('BUS')], [createTrip(400)]);

  expect(rightModeLegs).toEqual({ count: 0, total: 1 });
});

it('counts a rejected trip', () => {
  const { rejectedTrips } = measureTrack(
    [createLeg('CAR')],
    [createTrip(400, { isRejected: true })],
  );

  expect(rejectedTrips).toEqual({ count: 1, total: 1 });
});
