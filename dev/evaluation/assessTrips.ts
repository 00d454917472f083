import { execFileSync } from 'node:child_process';

import { requirePythonPath, SERVER_DIRECTORY } from '../../scripts/python';
import { serializeTrackPoint } from '../../src/tracking/serializeTrackPoint';
import type { DetectedTrip } from '../replay/detectTrips';
import type { AssessedTrip, Assessment } from './measureTargets';

/** Runs the server's scoring and transit matching over `trips`, without a database. */
export function assessTrips(trips: DetectedTrip[], networkPaths: string[]): AssessedTrip[] {
  const uploads = trips.map(({ isCyclingDominant, trackPoints }) => ({
    isCyclingDominant,
    trackPoints: trackPoints.map(serializeTrackPoint),
  }));
  const output = execFileSync(requirePythonPath(), ['-m', 'dev.assess_trips', ...networkPaths], {
    cwd: SERVER_DIRECTORY,
    input: JSON.stringify(uploads),
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const assessments: Assessment[] = JSON.parse(output);
  return trips.map((trip, index) => ({ ...trip, ...(assessments[index] as Assessment) }));
}
