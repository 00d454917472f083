import type { LocationFix, LocationSource, SamplingMode } from '../../src/services/locationSource';
import { calculateDistanceM } from '../../src/utils/geo';

const IDLE_DISTANCE_INTERVAL_M = 100;

export interface FakeLocationSource extends LocationSource {
  /** Null while stopped. */
  getSamplingMode(): SamplingMode | null;
  /** Delivers `fix` if the current sampling mode would, and resolves once it is handled. */
  emitFix(fix: LocationFix): Promise<void>;
}

export function createFakeLocationSource(): FakeLocationSource {
  let handleFixes: ((fixes: LocationFix[]) => Promise<void>) | null = null;
  let samplingMode: SamplingMode | null = null;
  let lastDeliveredFix: LocationFix | null = null;

  return {
    setFixHandler(handler) {
      handleFixes = handler;
    },
    async start(mode) {
      samplingMode = mode;
    },
    async stop() {
      samplingMode = null;
      lastDeliveredFix = null;
    },
    getSamplingMode: () => samplingMode,
    async emitFix(fix) {
      const isFilteredOut =
        samplingMode === 'idle' &&
        lastDeliveredFix !== null &&
        calculateDistanceM(lastDeliveredFix, fix) < IDLE_DISTANCE_INTERVAL_M;
      if (samplingMode === null || isFilteredOut) return;
      lastDeliveredFix = fix;
      await handleFixes?.([fix]);
    },
  };
}
