import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseActivityCsv, parseTrackCsv } from './parseRecording';
import type { Recording } from './recording';

function readCsvFile<Row>(filePath: string, parseCsv: (text: string) => Row[]): Row[] {
  try {
    return parseCsv(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`);
  }
}

export function getTrackName(trackPath: string): string {
  return path.parse(trackPath).name;
}

/** Reads `TRACK.csv`, and `TRACK.activity.csv` beside it if present. */
export function readRecording(trackPath: string): Recording {
  const activityPath = path.join(
    path.dirname(trackPath),
    `${getTrackName(trackPath)}.activity.csv`,
  );
  return {
    fixes: readCsvFile(trackPath, parseTrackCsv),
    activitySamples: existsSync(activityPath) ? readCsvFile(activityPath, parseActivityCsv) : [],
  };
}
