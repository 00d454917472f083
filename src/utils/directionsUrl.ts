import type { Coordinate } from './geo';

/** iOS has no handler for `geo:` links, so it gets walking directions in Apple Maps. */
export function createDirectionsUrl({ lat, lon }: Coordinate, platform: string): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=w`
    : `geo:${lat},${lon}?q=${lat},${lon}`;
}
