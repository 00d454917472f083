import type { Region } from 'react-native-maps';

import { type Coordinate, toRadians } from '../../utils/geo';

// About 1.5 m per point, so that a single pin shows its neighbourhood.
const MIN_LATITUDE_PER_POINT = 0.0000135;

export interface Viewport {
  width: number;
  height: number;
  topInset: number;
  padding: number;
}

/** Returns the region of the whole viewport that centres `coordinates` below `topInset`. */
export function calculateRegion(coordinates: Coordinate[], viewport: Viewport): Region {
  const { width, height, topInset, padding } = viewport;
  const [south, north] = getRange(coordinates.map(({ lat }) => lat));
  const [west, east] = getRange(coordinates.map(({ lon }) => lon));
  const centerLatitude = (south + north) / 2;
  const longitudeScale = Math.cos(toRadians(centerLatitude));

  const latitudePerPoint = Math.max(
    (north - south) / Math.max(height - topInset - 2 * padding, 1),
    ((east - west) * longitudeScale) / Math.max(width - 2 * padding, 1),
    MIN_LATITUDE_PER_POINT,
  );
  return {
    latitude: centerLatitude + (latitudePerPoint * topInset) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: latitudePerPoint * height,
    longitudeDelta: (latitudePerPoint * width) / longitudeScale,
  };
}

function getRange(values: number[]): [number, number] {
  return [Math.min(...values), Math.max(...values)];
}
