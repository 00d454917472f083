export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SEOUL_TIME_ZONE = 'Asia/Seoul';
// Korea has no daylight saving time.
const SEOUL_UTC_OFFSET_MS = 9 * HOUR_MS;

/** Returns the calendar day in Seoul as `YYYY-MM-DD`. */
export function getSeoulDate(instant: number | string): string {
  return new Date(new Date(instant).getTime() + SEOUL_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the instant at which `date` (`YYYY-MM-DD`) starts in Seoul. */
export function getSeoulDayStartMs(date: string): number {
  return Date.parse(date) - SEOUL_UTC_OFFSET_MS;
}

export function addDays(date: string, dayCount: number): string {
  return getSeoulDate(getSeoulDayStartMs(date) + dayCount * DAY_MS);
}
