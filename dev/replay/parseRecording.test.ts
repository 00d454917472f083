import { parseActivityCsv, parseTrackCsv } from './parseRecording';

const HEADER = 't,lat,lon,speed_kmh,accuracy_m';
const EXPECTED_FIX = {
  timestampMs: 1_740_960_000_000,
  lat: 37.5,
  lon: 127,
  speedKmh: null,
  accuracyM: 5,
  isMocked: false,
};

it.each([
  ['a clean file', `${HEADER}\n2025-03-03T00:00:00.000Z,37.5,127,,5\n`],
  ['a BOM and CRLF', `\ufeff${HEADER}\r\n2025-03-03T00:00:00Z,37.5,127,,5\r\n`],
  ['a title and empty rows', `My drive\n\n${HEADER}\n,,,,\n2025-03-03T00:00:00Z,37.5,127,,5`],
  ['a zone offset and spaces', `${HEADER}\n2025-03-03 09:00:00+09:00, 37.5 ,127,,5`],
  ['semicolons', 't;lat;lon;speed_kmh;accuracy_m\n2025-03-03T00:00:00Z;37.5;127;;5\n'],
  ['other column order', 'Lon,Lat,T,accuracy_m,speed_kmh\n127,37.5,2025-03-03T00:00:00Z,5,'],
])('parses a track with %s', (_, text) => {
  expect(parseTrackCsv(text)).toEqual([EXPECTED_FIX]);
});

it.each([
  ['2025-03-03T00:00:00,37.5,127,,5', 'line 2: t="2025-03-03T00:00:00" is not an ISO 8601 time'],
  ['2025-03-03T00:00:00Z,,127,,5', 'line 2: lat="" is not a number'],
  ['2025-03-03T00:00:00Z,127,37.5,,5', 'line 2: lat=127 is outside ±90'],
  ['2025-03-03T00:00:00Z,37,5,127,0,,5', 'line 2: 7 values for 5 columns'],
])('names the cause for the row %s', (row, expectedMessage) => {
  expect(() => parseTrackCsv(`${HEADER}\n${row}`)).toThrow(expectedMessage);
});

it('names the expected columns when the header is missing', () => {
  expect(() => parseTrackCsv('a,b\n1,2')).toThrow(HEADER);
});

it('reads the activity label still as stationary', () => {
  expect(parseActivityCsv('t,activity\n2025-03-03T00:00:00Z,still')).toEqual([
    { timestampMs: 1_740_960_000_000, activity: 'stationary' },
  ]);
});
