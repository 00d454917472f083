import type { ColorName } from '../../theme';

export const CHART_MODES = ['car', 'transit', 'other'] as const;

export const MODE_COLORS = {
  car: 'primary',
  transit: 'transit',
  other: 'positive',
} as const satisfies Record<string, ColorName>;

export const SCORE_NAMES = ['safetyScore', 'ecoScore'] as const;

export const SCORE_COLORS = {
  safetyScore: 'primary',
  ecoScore: 'positive',
} as const satisfies Record<string, ColorName>;

export type ScoreName = keyof typeof SCORE_COLORS;
