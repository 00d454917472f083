import {
  addDays,
  DAY_MS,
  getSeoulDate,
  getSeoulDayStartMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  SEOUL_TIME_ZONE,
} from '../utils/time';
import type { Locale } from '.';

/** Epoch milliseconds, an ISO 8601 timestamp, or a `YYYY-MM-DD` day. */
export type Instant = number | string;

const MINUS_SIGN = '−';
const MAX_RELATIVE_TIME_MS = 7 * DAY_MS;

function getSeoulClockTime(instant: Instant): { digits: string; isMorning: boolean } {
  const elapsedMs = new Date(instant).getTime() - getSeoulDayStartMs(getSeoulDate(instant));
  const hour = Math.floor(elapsedMs / HOUR_MS);
  const minute = String(Math.floor(elapsedMs / MINUTE_MS) % 60).padStart(2, '0');
  return { digits: `${hour % 12 || 12}:${minute}`, isMorning: hour < 12 };
}

export type Formatter = ReturnType<typeof createFormatter>;

/**
 * Times are shown in Seoul time, like the days that trips and allowances belong to.
 * Hermes lacks Intl.RelativeTimeFormat and formatRange, so those texts come from the locale.
 */
export function createFormatter({ common }: Locale) {
  // Constructing an Intl formatter is slow in Hermes.
  const numberFormats = new Map<number, Intl.NumberFormat>();
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatNumber(value: number, fractionDigits = 0): string {
    const numberFormat =
      numberFormats.get(fractionDigits) ??
      new Intl.NumberFormat(common.intlLocale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    numberFormats.set(fractionDigits, numberFormat);
    return numberFormat.format(value);
  }

  function formatSignedNumber(value: number, fractionDigits = 0): string {
    const sign = value < 0 ? MINUS_SIGN : '+';
    return `${value === 0 ? '' : sign}${formatNumber(Math.abs(value), fractionDigits)}`;
  }

  function formatDate(
    instant: Instant,
    options: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' },
  ): string {
    const key = JSON.stringify(options);
    const dateFormat =
      dateFormats.get(key) ??
      new Intl.DateTimeFormat(common.intlLocale, { ...options, timeZone: SEOUL_TIME_ZONE });
    dateFormats.set(key, dateFormat);
    return dateFormat.format(new Date(instant));
  }

  // The locale names the day period: recent ICU data writes "AM" instead of "오전" in Korean.
  function formatTime(instant: Instant): string {
    const { digits, isMorning } = getSeoulClockTime(instant);
    return isMorning ? common.morningTime(digits) : common.afternoonTime(digits);
  }

  function formatWeekdayDate(instant: Instant): string {
    return formatDate(instant, { weekday: 'short', month: 'short', day: 'numeric' });
  }

  /** Names the day period once if both times share it: `8:06 – 8:47 AM`, `오전 8:06 – 8:47`. */
  function formatTimeRange(start: Instant, end: Instant): string {
    const [startText, endText] = [formatTime(start), formatTime(end)];
    const dayPeriod = startText.replace(/[\d:]/g, '');
    if (endText.startsWith(dayPeriod)) {
      return `${startText} – ${endText.replace(dayPeriod, '')}`;
    }
    if (endText.endsWith(dayPeriod)) {
      return `${startText.replace(dayPeriod, '')} – ${endText}`;
    }
    return `${startText} – ${endText}`;
  }

  function formatDay(instant: Instant, nowMs: number): string {
    const [date, today] = [getSeoulDate(instant), getSeoulDate(nowMs)];
    if (date === today) return common.today;
    if (date === addDays(today, -1)) return common.yesterday;
    return formatWeekdayDate(getSeoulDayStartMs(date));
  }

  function formatTimeAgo(instant: Instant, nowMs: number): string {
    const elapsedMs = nowMs - new Date(instant).getTime();
    if (elapsedMs < MINUTE_MS) return common.justNow;
    if (elapsedMs < HOUR_MS) return common.minutesAgo(Math.floor(elapsedMs / MINUTE_MS));
    if (elapsedMs < DAY_MS) return common.hoursAgo(Math.floor(elapsedMs / HOUR_MS));
    if (elapsedMs < MAX_RELATIVE_TIME_MS) return common.daysAgo(Math.floor(elapsedMs / DAY_MS));
    return formatDate(instant);
  }

  function formatDuration(durationS: number): string {
    const totalMinutes = Math.round(durationS / 60);
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    if (hours === 0) return common.minutes(minutes);
    return minutes === 0
      ? common.hours(hours)
      : `${common.hours(hours)} ${common.minutes(minutes)}`;
  }

  /** `4:05` or `1:42:08`. */
  function formatTimer(durationMs: number): string {
    const totalSeconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = String(Math.floor(totalSeconds / 60) % 60);
    const seconds = String(totalSeconds % 60).padStart(2, '0');
    return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
  }

  return {
    formatNumber,
    formatSignedNumber,
    formatPoints: (points: number) => `${formatNumber(points)} P`,
    formatSignedPoints: (points: number) => `${formatSignedNumber(points)} P`,
    formatDistance: (km: number) => `${formatNumber(km, km > 0 && km < 100 ? 1 : 0)} km`,
    /** Rounds up, so that a goal that is not reached never reads as 0 km away. */
    formatRemainingDistance: (km: number) => `${formatNumber(Math.ceil(km))} km`,
    formatScore: (score: number | null) => (score === null ? '–' : formatNumber(score)),
    formatSpeed: (kmh: number) => `${formatNumber(kmh)} km/h`,
    formatMass: (grams: number) =>
      Math.abs(grams) < 1000 ? `${formatNumber(grams)} g` : `${formatNumber(grams / 1000, 1)} kg`,
    formatDate,
    formatWeekdayDate,
    formatDay,
    formatTime,
    formatDateTime: (instant: Instant) => `${formatDate(instant)}, ${formatTime(instant)}`,
    formatTimeRange,
    formatTimeAgo,
    formatDuration,
    formatTimer,
  };
}
