import type {
  GradeDetails,
  GradeStanding,
  HomeSummary,
  PeriodSummary,
  Report,
  ReportDay,
  ReportPeriod,
} from '../../../src/api/reports';
import { getAdjacentPeriod, listDates } from '../../../src/utils/reportPeriod';
import type { ApiServer } from '../createApiServer';

const NO_TRAVEL = {
  tripCount: 0,
  distanceKm: 0,
  distanceKmByMode: { car: 0, transit: 0, other: 0 },
  safetyScore: null,
  ecoScore: null,
};

export const NO_CARBON: PeriodSummary['carbon'] = {
  co2G: 0,
  allByCarCo2G: 0,
  savedCo2G: 0,
  harshDrivingCo2G: 0,
  modes: [
    { mode: 'car', distanceKm: 0, co2G: 0, co2GPerKm: 192, ecoScore: 0 },
    { mode: 'transit', distanceKm: 0, co2G: 0, co2GPerKm: 40, ecoScore: 79 },
    { mode: 'other', distanceKm: 0, co2G: 0, co2GPerKm: 0, ecoScore: 100 },
  ],
  suggestion: null,
};

interface ReportOverrides {
  current?: Partial<PeriodSummary>;
  previous?: Partial<PeriodSummary>;
  daysByDate?: Record<string, Partial<ReportDay>>;
}

export function buildReport(period: ReportPeriod, overrides: ReportOverrides = {}): Report {
  const buildSummary = ({ startDate, endDate }: ReportPeriod): PeriodSummary => ({
    ...NO_TRAVEL,
    startDate,
    endDate,
    events: [],
    carbon: NO_CARBON,
  });
  return {
    range: period.range,
    current: { ...buildSummary(period), ...overrides.current },
    previous: { ...buildSummary(getAdjacentPeriod(period, -1)), ...overrides.previous },
    days: listDates(period).map((date) => ({
      ...NO_TRAVEL,
      date,
      ...overrides.daysByDate?.[date],
    })),
  };
}

export function buildStanding(overrides: Partial<GradeStanding> = {}): GradeStanding {
  return {
    grade: 'D',
    bonusPercent: 0,
    safetyScore: null,
    ecoScore: null,
    qualifyingDistanceKm: 0,
    requiredDistanceKm: 50,
    ...overrides,
  };
}

export function buildGradeDetails(overrides: Partial<GradeDetails> = {}): GradeDetails {
  return {
    standing: buildStanding(),
    levels: [
      { grade: 'A', minSafetyScore: 90, bonusPercent: 100 },
      { grade: 'B', minSafetyScore: 80, bonusPercent: 50 },
      { grade: 'C', minSafetyScore: 70, bonusPercent: 20 },
      { grade: 'D', minSafetyScore: 0, bonusPercent: 0 },
    ],
    trend: [{ date: '2027-01-11', safetyScore: null, ecoScore: null }],
    costliestHabit: null,
    ...overrides,
  };
}

export function buildHomeSummary(
  today: Partial<HomeSummary['today']> = {},
  overrides: Partial<HomeSummary> = {},
): HomeSummary {
  return {
    pointsBalance: 0,
    today: {
      date: '2027-01-11',
      earnedPoints: 0,
      basePoints: 0,
      basePointsCap: 100,
      bonusRemainingKm: 50,
      bonusStepKm: 50,
      bonusPoints: 20,
      ...today,
    },
    standing: buildStanding(),
    ...overrides,
  };
}

export function addReportRoutes(server: ApiServer): void {
  server.handle('get', '/reports', ({ query }) => buildReport(query as ReportPeriod));
  server.handle('get', '/grade', () => buildGradeDetails());
  server.handle('get', '/home', () => buildHomeSummary());
}
