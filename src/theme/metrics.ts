export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const iconSize = { sm: 16, md: 20, lg: 24, xl: 40 } as const;

export const sizes = {
  screenPadding: 20,
  touchTarget: 44,
  button: 52,
  listRow: 52,
  chip: 32,
  tile: 44,
  illustration: 96,
  progressBar: 6,
  border: 1,
  tabBar: 56,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;

export const durationMs = { short: 200, long: 800 } as const;

export const chartSizes = {
  largeHeight: 132,
  mediumHeight: 72,
  smallHeight: 44,
  ring: 96,
  maxBarWidth: 26,
  minBarHeight: 3,
  barGap: 1.5,
  barRadius: 5,
  lineWidth: 2.5,
  dotRadius: 2.5,
  selectedDotRadius: 5,
  guideDash: '3 4',
} as const;
