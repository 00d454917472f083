import { createDirectionsUrl } from './directionsUrl';

it.each([
  ['android', 'geo:37.5,127.1?q=37.5,127.1'],
  ['ios', 'https://maps.apple.com/?daddr=37.5,127.1&dirflg=w'],
])('links to the maps app of %s', (platform, expectedUrl) => {
  expect(createDirectionsUrl({ lat: 37.5, lon: 127.1 }, platform)).toBe(expectedUrl);
});
