import { getAdjacentPeriod, getCalendarPeriod, parsePeriod } from './reportPeriod';

function getDates({ startDate, endDate }) {
  return `${startDate}/${endDate}`;
}

it.each([
  ['week', '2027-01-03', '2026-12-28/2027-01-03'],
  ['week', '2027-01-04', '2027-01-04/2027-01-10'],
  ['month', '2027-01-31', '2027-01-01/2027-01-31'],
  ['month', '2028-02-10', '2028-02-01/2028-02-29'],
])('finds the %s that contains %s', (range, date, expected) => {
  expect(getDates(getCalendarPeriod(range, date))).toBe(expected);
});

it.each([
  ['2027-03-01', -1, '2027-02-01/2027-02-28'],
  ['2027-01-01', 1, '2027-02-01/2027-02-28'],
  ['2027-02-01', 1, '2027-03-01/2027-03-31'],
])('steps from the month of %s by %d', (date, direction, expected) => {
  expect(getDates(getAdjacentPeriod(getCalendarPeriod('month', date), direction))).toBe(expected);
});

it('steps a custom range by its own length', () => {
  const period = { range: 'custom', startDate: '2027-01-02', endDate: '2027-01-04' };

  expect(getDates(getAdjacentPeriod(period, -1))).toBe('2026-12-30/2027-01-01');
});

it.each([
  {},
  { range: 'year' },
  { range: 'week', startDate: '2027-13-45' },
  { range: 'custom', startDate: ['2027-01-01'], endDate: '2027-01-02' },
])('falls back to the current week for the route parameters %j', (params) => {
  expect(getDates(parsePeriod(params, '2027-01-14'))).toBe('2027-01-11/2027-01-17');
});
