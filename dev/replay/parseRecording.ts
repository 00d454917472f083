import Papa from 'papaparse';

import type { LocationFix } from '../../src/services/locationSource';
import type { Activity, ActivitySample } from '../../src/services/motionSource';

type CsvRecord = Record<string, string>;

const ACTIVITY_BY_LABEL: Record<string, Activity> = {
  invehicle: 'inVehicle',
  cycling: 'cycling',
  running: 'running',
  walking: 'walking',
  still: 'stationary',
  stationary: 'stationary',
  unknown: 'unknown',
};
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Reads the rows below the header, which is the first row that has all of `columns`. */
function parseRows<Row>(text: string, columns: string[], parseRow: (record: CsvRecord) => Row) {
  const { data } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'));
  const rows = data.map((cells) => cells.map((cell) => cell.trim()));
  const headers = rows.map((cells) => cells.map((cell) => cell.toLowerCase()));
  const headerIndex = headers.findIndex((cells) => columns.every((name) => cells.includes(name)));
  const header = headers[headerIndex];
  if (!header) throw new Error(`expected a header with the columns ${columns.join(',')}`);

  return rows.flatMap((cells, index) => {
    if (index <= headerIndex || cells.every((cell) => cell === '')) return [];
    try {
      if (cells.slice(header.length).some((cell) => cell !== '')) {
        throw new Error(`${cells.length} values for ${header.length} columns`);
      }
      return [parseRow(Object.fromEntries(header.map((name, i) => [name, cells[i] ?? ''])))];
    } catch (error) {
      throw new Error(`line ${index + 1}: ${(error as Error).message}`);
    }
  });
}

function parseTimestampMs({ t = '' }: CsvRecord): number {
  const timestampMs = TIMESTAMP_PATTERN.test(t) ? Date.parse(t.replace(' ', 'T')) : NaN;
  if (Number.isNaN(timestampMs)) {
    throw new Error(`t="${t}" is not an ISO 8601 time with a zone, like 2025-03-01T09:00:00Z`);
  }
  return timestampMs;
}

function parseNumber(record: CsvRecord, column: string, maxMagnitude = Number.MAX_VALUE): number {
  const value = record[column] ?? '';
  if (!NUMBER_PATTERN.test(value)) throw new Error(`${column}="${value}" is not a number`);
  if (Math.abs(Number(value)) > maxMagnitude) {
    throw new Error(`${column}=${value} is outside ±${maxMagnitude}`);
  }
  return Number(value);
}

/** Parses `t,lat,lon,speed_kmh,accuracy_m`. The last two values may be empty. */
export function parseTrackCsv(text: string): LocationFix[] {
  return parseRows(text, ['t', 'lat', 'lon', 'speed_kmh', 'accuracy_m'], (record) => ({
    timestampMs: parseTimestampMs(record),
    lat: parseNumber(record, 'lat', 90),
    lon: parseNumber(record, 'lon', 180),
    speedKmh: record.speed_kmh ? parseNumber(record, 'speed_kmh') : null,
    accuracyM: record.accuracy_m ? parseNumber(record, 'accuracy_m') : null,
    isMocked: false,
  }));
}

/** Parses `t,activity`. */
export function parseActivityCsv(text: string): ActivitySample[] {
  return parseRows(text, ['t', 'activity'], (record) => {
    const activity = ACTIVITY_BY_LABEL[record.activity?.toLowerCase() ?? ''];
    if (!activity) {
      const labels = Object.keys(ACTIVITY_BY_LABEL).join(', ');
      throw new Error(`activity="${record.activity}" is not one of ${labels}`);
    }
    return { timestampMs: parseTimestampMs(record), activity };
  });
}

export function isActivityFileName(fileName: string): boolean {
  return /\.activity\.csv$/i.test(fileName);
}
