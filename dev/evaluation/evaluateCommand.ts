import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { detectTrips } from '../replay/detectTrips';
import { isActivityFileName } from '../replay/parseRecording';
import { getTrackName, readRecording } from '../replay/readRecording';
import type { Recording } from '../replay/recording';
import { runCommand } from '../replay/runCommand';
import { assessTrips } from './assessTrips';
import { formatReport } from './formatReport';
import type { GroundTruth, Leg } from './groundTruth';
import { type Measurements, measureTargets } from './measureTargets';

interface Track extends Recording {
  trackName: string;
  legs: Leg[];
}

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}

function readTracks(directory: string): Track[] {
  const groundTruthPath = path.join(directory, 'ground-truth.json');
  const groundTruth: GroundTruth = JSON.parse(readFileSync(groundTruthPath, 'utf8'));
  return listFiles(directory, '.csv')
    .filter((filePath) => !isActivityFileName(filePath))
    .map((trackPath) => {
      const trackName = getTrackName(trackPath);
      return { trackName, legs: groundTruth[trackName] ?? [], ...readRecording(trackPath) };
    });
}

function findNetworkPaths(trackDirectory: string): string[] {
  const transitDirectory = path.join(trackDirectory, '../transit');
  return existsSync(transitDirectory) ? listFiles(transitDirectory, '.geojson') : [];
}

async function measureTracks(tracks: Track[], networkPaths: string[]): Promise<Measurements> {
  const detections = await Promise.all(
    tracks.map(async (track) => ({ ...track, ...(await detectTrips(track)) })),
  );
  const assessedTrips = assessTrips(
    detections.flatMap(({ trips }) => trips),
    networkPaths,
  );
  return measureTargets(
    detections.map((detection) => ({
      ...detection,
      trips: assessedTrips.filter(({ id }) => detection.trips.some((trip) => trip.id === id)),
    })),
  );
}

async function printEvaluation([directory, ...networkArguments]: string[]): Promise<void> {
  if (!directory) throw new Error('Usage: npm run evaluate -- DIRECTORY [NETWORK.geojson...]');
  const networkPaths = networkArguments.length > 0 ? networkArguments : findNetworkPaths(directory);
  const tracks = readTracks(directory);
  const helsinkiTracks = tracks.filter(({ trackName }) => trackName.includes('helsinki'));
  const mainTracks = tracks.filter((track) => !helsinkiTracks.includes(track));
  const tracksByTitle = {
    'With activity': mainTracks,
    'Without activity': mainTracks.map((track) => ({ ...track, activitySamples: [] })),
    'Helsinki (10 s)': helsinkiTracks,
  };

  const measurementsByTitle = new Map<string, Measurements>();
  for (const [title, columnTracks] of Object.entries(tracksByTitle)) {
    measurementsByTitle.set(title, await measureTracks(columnTracks, networkPaths));
  }
  console.log(formatReport(measurementsByTitle));
  const networkNames = networkPaths.map((networkPath) => path.basename(networkPath));
  console.log(`\nRecordings: ${tracks.length}. Networks: ${networkNames.join(', ') || 'none'}.`);
}

runCommand(printEvaluation);
