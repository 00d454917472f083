import { serializeTrackPoint } from '../../src/tracking/serializeTrackPoint';
import { detectTrips } from './detectTrips';
import { isActivityFileName } from './parseRecording';
import { getTrackName, readRecording } from './readRecording';
import { runCommand } from './runCommand';

async function printTrips(paths: string[]): Promise<void> {
  // A pattern such as tracks/*.csv also matches the activity files.
  const trackPaths = paths.filter((filePath) => !isActivityFileName(filePath));
  if (trackPaths.length === 0) throw new Error('Usage: npm run -s replay -- TRACK.csv...');

  for (const trackPath of trackPaths) {
    const { trips } = await detectTrips(readRecording(trackPath));
    for (const trip of trips) {
      const line = {
        trackName: getTrackName(trackPath),
        startAt: new Date(trip.startMs).toISOString(),
        endAt: new Date(trip.endMs).toISOString(),
        distanceKm: Number(trip.distanceKm.toFixed(3)),
        endLat: trip.endCoordinate.lat,
        endLon: trip.endCoordinate.lon,
        isCyclingDominant: trip.isCyclingDominant,
        trackPoints: trip.trackPoints.map(serializeTrackPoint),
      };
      console.log(JSON.stringify(line));
    }
  }
}

runCommand(printTrips);
