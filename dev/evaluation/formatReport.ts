import type { Measurements, Share } from './measureTargets';

const NO_VALUE = 'n/a';

function formatPercent(ratio: number | null): string {
  return ratio === null ? NO_VALUE : `${(ratio * 100).toFixed(1)}%`;
}

function formatShare({ count, total }: Share): string {
  return total === 0 ? NO_VALUE : `${formatPercent(count / total)} (${count}/${total})`;
}

const ROWS: [measure: string, target: string, format: (values: Measurements) => string][] = [
  ['Motorised legs detected', '>= 98%', (values) => formatShare(values.detectedLegs)],
  ['Legs at least half recorded', '>= 95%', (values) => formatShare(values.halfRecordedLegs)],
  ['Trips from walking or rest', '0', (values) => String(values.falseTripCount)],
  ['Car distance, median error', '<= 3%', (values) => formatPercent(values.medianCarDistanceError)],
  [
    'Parking pin, median error',
    '<= 30 m',
    ({ medianParkingErrorM: errorM }) => (errorM === null ? NO_VALUE : `${errorM.toFixed(0)} m`),
  ],
  ['Real trips rejected', '<= 2%', (values) => formatShare(values.rejectedTrips)],
  ['Right mode', '>= 95%', (values) => formatShare(values.rightModeLegs)],
  ['1 s sampling at rest', '< 1%', (values) => formatPercent(values.stationaryActiveRatio)],
];

/** Returns a Markdown table with one column per entry of `measurementsByTitle`. */
export function formatReport(measurementsByTitle: Map<string, Measurements>): string {
  const header = ['Measure', 'Target', ...measurementsByTitle.keys()];
  const rows = ROWS.map(([measure, target, format]) => [
    measure,
    target,
    ...[...measurementsByTitle.values()].map(format),
  ]);
  const widths = header.map((title, index) =>
    Math.max(title.length, ...rows.map((row) => row[index]?.length ?? 0)),
  );
  return [header, widths.map((width) => '-'.repeat(width)), ...rows]
    .map((row) => `| ${row.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join(' | ')} |`)
    .join('\n');
}
