import type {
  DrivingEvent,
  ParkingSpot,
  TripDetail,
  TripListItem,
  TripPage,
} from '../../../src/api/trips';
import type { ApiServer } from '../createApiServer';

const ROUTE = [
  { lat: 37.5079, lon: 127.0935 },
  { lat: 37.5345, lon: 127.0345 },
  { lat: 37.5252, lon: 126.9255 },
];

export function buildTripListItem(overrides: Partial<TripListItem> = {}): TripListItem {
  return {
    id: 'trip-1',
    state: 'scored',
    rejectionReason: null,
    mode: 'car',
    startAt: '2027-01-11T08:06:00+09:00',
    endAt: '2027-01-11T08:47:00+09:00',
    distanceKm: 18.4,
    durationS: 2460,
    safetyScore: 98,
    ecoScore: 0,
    co2G: 3571,
    pointsAwarded: 36,
    thumbnail: ROUTE.map(({ lat, lon }) => [lat, lon]),
    ...overrides,
  };
}

export function buildTripPage(overrides: Partial<TripPage> = {}): TripPage {
  return { items: [], nextCursor: null, days: [], ...overrides };
}

export function buildDrivingEvent(overrides: Partial<DrivingEvent> = {}): DrivingEvent {
  return {
    ...ROUTE[1],
    type: 'hardBrake',
    t: '2027-01-11T08:19:00+09:00',
    value: 16,
    fromSpeedKmh: 60,
    toSpeedKmh: 44,
    penalty: 2.17,
    ...overrides,
  };
}

export function buildTripDetail(overrides: Partial<TripDetail> = {}): TripDetail {
  return {
    ...buildTripListItem(),
    route: [{ coordinates: ROUTE, isGap: false }],
    endCoordinate: ROUTE[2],
    speedsKmh: [0, 40, 60, 0],
    averageSpeedKmh: 27,
    topSpeedKmh: 82,
    overlapDistanceKm: 0,
    harshDrivingCo2G: 38,
    savedCo2G: 0,
    events: [buildDrivingEvent()],
    pointsBreakdown: {
      base: 18,
      isBaseCapped: false,
      dailyBaseCap: 100,
      grade: 'A',
      gradeBonus: 18,
      gradeBonusPercent: 100,
      distanceBonus: 0,
      distanceBonusStepKm: 50,
    },
    modeEditableUntil: '2027-01-18T08:47:00+09:00',
    ...overrides,
  };
}

export function buildParkingSpot(overrides: Partial<ParkingSpot> = {}): ParkingSpot {
  return { ...ROUTE[2], tripId: 'trip-1', savedAt: '2027-01-11T08:47:00+09:00', ...overrides };
}

export function addTripRoutes(server: ApiServer): void {
  server.handle('get', '/trips', () => buildTripPage());
  server.handle('get', '/parking', () => ({ spot: null }));
  server.handle('get', '/trips/{id}', ({ path }) => buildTripDetail({ id: path.id }));
  server.handle('delete', '/trips/{id}', () => {});
  server.handle('post', '/trips/{id}/points', () => {});
  server.handle('post', '/trips/{id}/finish', ({ path }) => buildTripDetail({ id: path.id }));
}
