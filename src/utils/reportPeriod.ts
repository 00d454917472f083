import type { ReportPeriod, ReportRange } from '../api/reports';
import { addDays, DAY_MS } from './time';

/** The server refuses a longer range. */
export const MAX_CUSTOM_DAY_COUNT = 92;
export const DAYS_PER_WEEK = 7;
const MAX_DAYS_PER_MONTH = 31;

export function getCalendarPeriod(
  range: Exclude<ReportRange, 'custom'>,
  date: string,
): ReportPeriod {
  if (range === 'week') {
    const daysSinceMonday = (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
    const startDate = addDays(date, -daysSinceMonday);
    return { range, startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
  }
  const startDate = getMonthStart(date);
  const nextMonthStart = getMonthStart(addDays(startDate, MAX_DAYS_PER_MONTH));
  return { range, startDate, endDate: addDays(nextMonthStart, -1) };
}

export function getAdjacentPeriod(period: ReportPeriod, direction: -1 | 1): ReportPeriod {
  const offsetDays = direction * countDays(period);
  const startDate = addDays(period.startDate, offsetDays);
  if (period.range === 'custom') {
    return { ...period, startDate, endDate: addDays(period.endDate, offsetDays) };
  }
  return getCalendarPeriod(
    period.range,
    direction === 1 ? startDate : addDays(period.startDate, -1),
  );
}

export function listDates(period: ReportPeriod): string[] {
  return Array.from({ length: countDays(period) }, (_, index) => addDays(period.startDate, index));
}

/** Reads route parameters, which a link can set to anything. The default is the current week. */
export function parsePeriod(
  { range, startDate, endDate }: Partial<Record<keyof ReportPeriod, unknown>>,
  today: string,
): ReportPeriod {
  if (range === 'custom' && isDate(startDate) && isDate(endDate)) {
    return { range, startDate, endDate };
  }
  return getCalendarPeriod(
    range === 'month' ? range : 'week',
    isDate(startDate) ? startDate : today,
  );
}

function countDays({ startDate, endDate }: ReportPeriod): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

function getMonthStart(date: string): string {
  return date.replace(/\d\d$/, '01');
}

function isDate(value: unknown): value is string {
  return typeof value === 'string' && /^2\d{3}-\d\d-\d\d$/.test(value) && !isNaN(Date.parse(value));
}
