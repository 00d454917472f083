import { buildLinePath, getAxisMaximum, getScoreDomain } from './geometry';

it('breaks a line at a missing point', () => {
  const points = [{ x: 0, y: 1 }, { x: 1, y: 2 }, null, { x: 3, y: 4 }, { x: 4, y: 5 }];

  expect(buildLinePath(points)).toBe('M0 1L1 2M3 4L4 5');
});

it('does not treat a missing score as 0 in the domain', () => {
  expect(getScoreDomain([92, null, 98])).toEqual({ min: 87, max: 100 });
});

it('gives a constant score of 0 a domain with height', () => {
  expect(getScoreDomain([0, 0])).toEqual({ min: 0, max: 5 });
});

it.each([
  [0, 1],
  [0.6, 1],
  [50, 50],
  [61.2, 80],
  [830, 1000],
])('rounds the axis for %d up to %d', (value, expected) => {
  expect(getAxisMaximum(value)).toBe(expected);
});
