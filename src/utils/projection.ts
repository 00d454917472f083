import { toRadians, type Coordinate } from './geo';

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

// About 200 m, so that a single coordinate has a finite scale.
const MIN_SPAN_DEGREES = 0.002;

/** Returns an equirectangular projection that centres `coordinates` (not empty) in `area`. */
export function createFittedProjection(
  coordinates: Coordinate[],
  area: Rectangle,
): (coordinate: Coordinate) => Point {
  const lats = coordinates.map(({ lat }) => lat);
  const lons = coordinates.map(({ lon }) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const lonScale = Math.cos(toRadians(center.lat));
  const scale = Math.min(
    area.width / Math.max((east - west) * lonScale, MIN_SPAN_DEGREES),
    area.height / Math.max(north - south, MIN_SPAN_DEGREES),
  );
  return ({ lat, lon }) => ({
    x: area.x + area.width / 2 + (lon - center.lon) * lonScale * scale,
    y: area.y + area.height / 2 - (lat - center.lat) * scale,
  });
}

/** Returns the `points` attribute of an SVG polyline. */
export function formatPolylinePoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}
