const sharedColors = {
  primary: '#5457e6',
  onPrimary: '#ffffff',
  onPrimaryTrack: 'rgba(255, 255, 255, 0.28)',
  destructive: '#c92a2a',
  scrim: '#05060d',
  transparent: 'transparent',
  barcodeBar: '#000000',
  barcodeSpace: '#ffffff',
  coin: '#f59e0b',
  suddenStart: '#eab308',
  hardAccel: '#f97316',
  hardBrake: '#dc2626',
  speeding: '#a855f7',
};

export const darkColors = {
  ...sharedColors,
  background: '#0b0c16',
  surface: '#141626',
  surfaceInset: '#1e2136',
  outline: '#262a44',
  onSurface: '#eef1f8',
  onSurfaceVariant: '#a3adc2',
  primaryText: '#9a9eff',
  primaryContainer: '#23254d',
  positive: '#34d399',
  caution: '#fbbf24',
  negative: '#fb8585',
  transit: '#4cc3f7',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...sharedColors,
  background: '#f6f6fb',
  surface: '#ffffff',
  surfaceInset: '#eeeef7',
  outline: '#e3e4ee',
  onSurface: '#171a2e',
  onSurfaceVariant: '#596175',
  primaryText: '#4a4cd6',
  primaryContainer: '#ebebff',
  positive: '#047857',
  caution: '#a15c07',
  negative: '#c92a2a',
  transit: '#0369a1',
};
