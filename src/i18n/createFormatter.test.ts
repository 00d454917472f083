import { LOCALES } from '.';
import { createFormatter } from './createFormatter';

const english = createFormatter(LOCALES.en);
const korean = createFormatter(LOCALES.ko);
const NOW_MS = Date.parse('2027-01-11T00:30:00+09:00');

it.each([
  [1200, '+1,200 P'],
  [-36, '−36 P'],
  [0, '0 P'],
])('formats %d points with a sign', (points, expected) => {
  expect(english.formatSignedPoints(points)).toBe(expected);
});

it.each([
  [english, '2027-01-11T08:47:00+09:00', '8:06 – 8:47 AM'],
  [english, '2027-01-11T12:10:00+09:00', '8:06 AM – 12:10 PM'],
  [korean, '2027-01-11T08:47:00+09:00', '오전 8:06 – 8:47'],
])('formats a time range in Seoul time (%#)', (formatter, end, expected) => {
  expect(formatter.formatTimeRange('2027-01-10T23:06:00Z', end)).toBe(expected);
});

it.each([
  ['2027-01-10T15:00:00Z', 'Today'],
  ['2027-01-10T14:59:59Z', 'Yesterday'],
  ['2027-01-09', 'Sat, Jan 9'],
])('names the Seoul day of %s', (instant, expected) => {
  expect(english.formatDay(instant, NOW_MS)).toBe(expected);
});

it.each([
  [2460, '41 min'],
  [3590, '1 h'],
  [4320, '1 h 12 min'],
])('formats a duration of %d s', (durationS, expected) => {
  expect(english.formatDuration(durationS)).toBe(expected);
});

it.each([
  [-5, '0:00'],
  [244_100, '4:05'],
  [6_128_000, '1:42:08'],
])('formats a timer at %d ms', (durationMs, expected) => {
  expect(english.formatTimer(durationMs)).toBe(expected);
});
