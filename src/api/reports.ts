import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Report = Schemas['ReportResponse'];
export type ReportRange = Schemas['ReportRange'];
export type ReportDay = Schemas['ReportDay'];
export type PeriodSummary = Schemas['PeriodSummary'];
export type CarbonSummary = Schemas['CarbonSummary'];
export type GradeDetails = Schemas['GradeResponse'];
export type GradeStanding = Schemas['GradeStanding'];
export type HomeSummary = Schemas['HomeResponse'];

/** Both dates are Seoul days as `YYYY-MM-DD`, and inclusive. */
export type ReportPeriod = { range: ReportRange; startDate: string; endDate: string };

export function fetchReport(api: ApiClient, period: ReportPeriod): Promise<Report> {
  return api.get('/reports', { query: period });
}

export function fetchGradeDetails(api: ApiClient): Promise<GradeDetails> {
  return api.get('/grade');
}

export function fetchHomeSummary(api: ApiClient): Promise<HomeSummary> {
  return api.get('/home');
}
