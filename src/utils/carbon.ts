import type { CarbonSummary } from '../api/reports';

const GRAMS_PER_KG = 1000;
const DISPLAY_PRECISION_G = 100;

function roundToDisplayPrecision(grams: number): number {
  return Math.round(grams / DISPLAY_PRECISION_G) * DISPLAY_PRECISION_G;
}

/** A saving of 1 kg or more is the difference of the rounded totals that are displayed with it. */
export function getDisplayedSavingG({ savedCo2G, allByCarCo2G, co2G }: CarbonSummary): number {
  if (savedCo2G < GRAMS_PER_KG) return savedCo2G;
  return roundToDisplayPrecision(allByCarCo2G) - roundToDisplayPrecision(co2G);
}
