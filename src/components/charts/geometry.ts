import { clamp } from '../../utils/clamp';
import { MAX_SCORE } from '../../utils/score';

// Keeps a change of one or two points from filling the whole height.
const SCORE_DOMAIN_PADDING = 5;
const AXIS_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];

export interface ChartPoint {
  x: number;
  y: number;
}

/** Returns the smallest round number that is at least `value`, and at least 1. */
export function getAxisMaximum(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
  return Math.min(...AXIS_STEPS.map((step) => step * magnitude).filter((limit) => limit >= value));
}

export function getScoreDomain(scores: (number | null)[]): { min: number; max: number } {
  const knownScores = scores.filter((score) => score !== null);
  if (knownScores.length === 0) return { min: 0, max: MAX_SCORE };
  return {
    min: clamp(Math.min(...knownScores) - SCORE_DOMAIN_PADDING, 0, MAX_SCORE),
    max: clamp(Math.max(...knownScores) + SCORE_DOMAIN_PADDING, 0, MAX_SCORE),
  };
}

/** Returns SVG path data that breaks at each null. */
export function buildLinePath(points: (ChartPoint | null)[]): string {
  return points
    .map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : ''))
    .join('');
}
