import * as Location from 'expo-location';

import { runBackgroundTask } from '../../../test/backgroundTasks';
import { createDeviceLocationSource } from './locationSource';

jest.mock('expo-location');
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../../modules/motion-activity', () => ({}));

let locationSource;
let handler;

function deliverLocations(...coordsOverrides) {
  const locations = coordsOverrides.map((overrides) => ({
    timestamp: 1_000.4,
    coords: { latitude: 37.5, longitude: 127, speed: 10, accuracy: 5, ...overrides },
  }));
  return runBackgroundTask('gilmoa-location', { locations });
}

function getFixes() {
  return handler.mock.calls.flatMap(([fixes]) => fixes);
}

beforeEach(() => {
  jest.clearAllMocks();
  handler = jest.fn(async () => {});
  locationSource = createDeviceLocationSource();
  locationSource.setFixHandler(handler);
});

describe('fixes', () => {
  it('are delivered in km/h in a headless start, without a call to start', async () => {
    await deliverLocations({});

    expect(getFixes()).toEqual([
      { timestampMs: 1_000, lat: 37.5, lon: 127, speedKmh: 36, accuracyM: 5, isMocked: false },
    ]);
  });

  it('have no speed when it is negative or missing', async () => {
    await deliverLocations({ speed: -1 }, { speed: null }, { speed: 0 });

    expect(getFixes().map((fix) => fix.speedKmh)).toEqual([null, null, 0]);
  });

  it('have no accuracy when it is not positive', async () => {
    await deliverLocations({ accuracy: -1 }, { accuracy: 0 }, { accuracy: null });

    expect(getFixes().map((fix) => fix.accuracyM)).toEqual([null, null, null]);
  });

  it('are at least 100 m apart while idle', async () => {
    await locationSource.start('idle');

    await deliverLocations({ latitude: 37.5 }, { latitude: 37.5005 }, { latitude: 37.501 });

    expect(getFixes().map((fix) => fix.lat)).toEqual([37.5, 37.501]);
  });

  it('are all delivered while active', async () => {
    await locationSource.start('active');

    await deliverLocations({}, {}, {});

    expect(getFixes()).toHaveLength(3);
  });

  it('are not delivered for a lost-signal error', async () => {
    await runBackgroundTask('gilmoa-location', null, { code: 0, message: 'kCLErrorDomain 0' });

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('start', () => {
  it('requests every fix at the highest accuracy while active, without pauses', async () => {
    await locationSource.start('active');

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('gilmoa-location', {
      accuracy: Location.Accuracy.Highest,
      timeInterval: 1_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  it('batches per 100 m instead of setting a distance filter while idle', async () => {
    await locationSource.start('idle');

    expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall[1]).toEqual({
      accuracy: Location.Accuracy.Balanced,
      timeInterval: 5_000,
      deferredUpdatesDistance: 100,
      pausesUpdatesAutomatically: false,
    });
  });
});

describe('stop', () => {
  it('unregisters the task', async () => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);

    await locationSource.stop();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('gilmoa-location');
  });

  it('does not unregister an unknown task, which would throw', async () => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);

    await locationSource.stop();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
