import type { TrackPoint } from '../services/trackBuffer';

/** Returns a track point in the form that the server receives. */
export function serializeTrackPoint({ timestampMs, lat, lon, speedKmh, accuracyM }: TrackPoint) {
  return { t: new Date(timestampMs).toISOString(), lat, lon, speedKmh, accuracyM };
}
