import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { SECOND_MS } from '../../utils/time';
import type { LocationFix, LocationSource, SamplingMode } from '../locationSource';
import { createDistanceFilter, toLocationFix } from './locationFixes';
import {
  dismissRestartNotice,
  getForegroundServiceOptions,
  showRestartNoticeIfNeeded,
} from './trackingNotifications';

const LOCATION_TASK_NAME = 'gilmoa-location';
const IDLE_DISTANCE_M = 100;

const SAMPLING_OPTIONS: Record<SamplingMode, Location.LocationTaskOptions> = {
  idle: {
    accuracy: Location.Accuracy.Balanced,
    timeInterval: 5 * SECOND_MS,
    // iOS suspends an app that combines low accuracy with a distance filter, and a suspended app
    // gets no activity changes. There the fixes are batched natively and filtered in the task.
    // Only an omitted `distanceInterval` becomes kCLDistanceFilterNone; 0 is passed on as a filter.
    ...(Platform.OS === 'ios'
      ? { deferredUpdatesDistance: IDLE_DISTANCE_M }
      : { distanceInterval: IDLE_DISTANCE_M }),
  },
  active: { accuracy: Location.Accuracy.Highest, timeInterval: SECOND_MS, distanceInterval: 0 },
};

async function startUpdates(samplingMode: SamplingMode): Promise<void> {
  // iOS does not resume paused updates until the app is opened.
  const options = { ...SAMPLING_OPTIONS[samplingMode], pausesUpdatesAutomatically: false };
  if (Platform.OS === 'ios') return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, options);

  const foregroundService = await getForegroundServiceOptions();
  try {
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, { ...options, foregroundService });
  } catch {
    // Android rejects `foregroundService` in the background, where omitting it leaves a running
    // service alone. Omitting it in the foreground would stop the service, and AppState lags the
    // native state, so the rejection decides. Any other cause rejects this call too.
    return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, options);
  }
  await dismissRestartNotice();
}

async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
  if (Platform.OS === 'android') await dismissRestartNotice();
}

export function createDeviceLocationSource(): LocationSource {
  const isBeyondIdleDistance = createDistanceFilter(IDLE_DISTANCE_M);
  let handleFixes: ((fixes: LocationFix[]) => Promise<void>) | undefined;
  let samplingMode: SamplingMode | null = null;
  let hasCheckedService = false;

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    LOCATION_TASK_NAME,
    async ({ data, error }) => {
      // iOS reports a lost signal as an error and keeps trying.
      if (error) return;

      const fixes = data.locations.map(toLocationFix);
      const isFiltered = Platform.OS === 'ios' && samplingMode === 'idle';
      await handleFixes?.(isFiltered ? fixes.filter(isBeyondIdleDistance) : fixes);

      // The service ends only with the process, so one check per JavaScript runtime is enough.
      if (Platform.OS === 'android' && AppState.currentState !== 'active' && !hasCheckedService) {
        hasCheckedService = true;
        await showRestartNoticeIfNeeded();
      }
    },
  );

  return {
    setFixHandler(handler) {
      handleFixes = handler;
    },
    start(nextSamplingMode) {
      samplingMode = nextSamplingMode;
      return startUpdates(samplingMode);
    },
    stop() {
      samplingMode = null;
      return stopUpdates();
    },
  };
}
