import { Pedometer } from 'expo-sensors';

import { MotionActivity } from '../../../modules/motion-activity';
import { runBackgroundTask } from '../../../test/backgroundTasks';
import { createDeviceMotionSource } from './motionSource';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sensors', () => ({ Pedometer: { watchStepCount: jest.fn() } }));
jest.mock('../../../modules/motion-activity', () => ({
  MotionActivity: { startUpdatesAsync: jest.fn(), stopUpdatesAsync: jest.fn() },
}));

let motionSource;
let handler;
let stepListener;

function reportActivity(activity) {
  return runBackgroundTask('gilmoa-motion', { samples: [{ timestampMs: 0, activity }] });
}

function reportStepCounts(stepCounts, intervalMs) {
  for (const steps of stepCounts) {
    jest.advanceTimersByTime(intervalMs);
    stepListener?.({ steps });
  }
}

function getActivities() {
  return handler.mock.calls.flatMap(([samples]) => samples.map((sample) => sample.activity));
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  stepListener = undefined;
  jest.mocked(Pedometer.watchStepCount).mockImplementation((listener) => {
    stepListener = listener;
    return { remove: () => (stepListener = undefined) };
  });
  handler = jest.fn(async () => {});
  motionSource = createDeviceMotionSource({ now: () => Date.now() });
  motionSource.setActivityHandler(handler);
});

afterEach(() => jest.useRealTimers());

it('delivers samples in a headless start, without a call to start', async () => {
  await reportActivity('cycling');

  expect(handler).toHaveBeenCalledWith([{ timestampMs: 0, activity: 'cycling' }]);
});

it('registers the task that it defined', async () => {
  await motionSource.start();

  expect(MotionActivity.startUpdatesAsync).toHaveBeenCalledWith('gilmoa-motion');
});

it('unregisters the task on stop', async () => {
  await motionSource.stop();

  expect(MotionActivity.stopUpdatesAsync).toHaveBeenCalledWith('gilmoa-motion');
});

it('reports walking after 20 steps while recognition still reports a vehicle', async () => {
  await reportActivity('inVehicle');

  reportStepCounts([1, 11, 21], 5_000);

  expect(handler).toHaveBeenLastCalledWith([{ timestampMs: 15_000, activity: 'walking' }]);
});

it('restores inVehicle when the steps stop', async () => {
  await reportActivity('inVehicle');
  reportStepCounts([1, 11, 21], 5_000);

  jest.advanceTimersByTime(8_000);

  expect(getActivities()).toEqual(['inVehicle', 'walking', 'inVehicle']);
});

it('does not restore inVehicle once recognition has confirmed the walk', async () => {
  await reportActivity('inVehicle');
  reportStepCounts([1, 11, 21], 5_000);

  await reportActivity('walking');
  jest.advanceTimersByTime(8_000);

  expect(getActivities()).toEqual(['inVehicle', 'walking', 'walking']);
});

it('dates a late sample no earlier than the last step hint, so that it replaces it', async () => {
  await reportActivity('inVehicle');
  reportStepCounts([1, 11, 21], 5_000);
  jest.advanceTimersByTime(8_000);

  await reportActivity('walking');

  expect(handler).toHaveBeenLastCalledWith([{ timestampMs: 23_000, activity: 'walking' }]);
});

it('ignores isolated steps from road vibration', async () => {
  await reportActivity('inVehicle');

  reportStepCounts([1, 11, 21, 31], 20_000);

  expect(getActivities()).toEqual(['inVehicle']);
});

it('ignores pedalling that the step counter reports as steps', async () => {
  await reportActivity('cycling');

  reportStepCounts([1, 11, 21], 5_000);

  expect(getActivities()).toEqual(['cycling']);
});

it('ignores steps after stop', async () => {
  await reportActivity('inVehicle');
  await motionSource.stop();

  reportStepCounts([1, 11, 21], 5_000);

  expect(getActivities()).toEqual(['inVehicle']);
});
