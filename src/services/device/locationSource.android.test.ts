import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';

import { MotionActivity } from '../../../modules/motion-activity';
import { mockAppState } from '../../../test/appState';
import { runBackgroundTask } from '../../../test/backgroundTasks';
import { createDeviceLocationSource } from './locationSource';

jest.mock('expo-location');
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../../modules/motion-activity', () => ({
  MotionActivity: { hasForegroundServiceAsync: jest.fn() },
}));

const LOCATION = {
  timestamp: 1_000,
  coords: { latitude: 37.5, longitude: 127, speed: 0, accuracy: 20 },
  mocked: false,
};

let setAppState;
let taskOptions;
let isServiceRunning;

// Follows LocationModule.kt and LocationTaskConsumer.kt of expo-location.
async function startLocationUpdates(_taskName, options) {
  if (AppState.currentState === 'active') {
    isServiceRunning = 'foregroundService' in options;
  } else if ('foregroundService' in options) {
    throw new Error('Foreground service cannot be started in the background');
  }
  taskOptions = options;
}

async function runHeadlessStart() {
  setAppState = mockAppState('background');
  await createDeviceLocationSource().start('idle');
  await runBackgroundTask('gilmoa-location', { locations: [LOCATION] });
}

beforeEach(() => {
  jest.clearAllMocks();
  setAppState = mockAppState();
  taskOptions = undefined;
  isServiceRunning = false;
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en' }]);
  jest.mocked(Location.startLocationUpdatesAsync).mockImplementation(startLocationUpdates);
  jest
    .mocked(MotionActivity.hasForegroundServiceAsync)
    .mockImplementation(async () => isServiceRunning);
});

it('requests a fix per 100 m while idle', async () => {
  await createDeviceLocationSource().start('idle');

  expect(taskOptions).toMatchObject({
    accuracy: Location.Accuracy.Balanced,
    distanceInterval: 100,
  });
});

it('marks a fix from a mock provider', async () => {
  const handler = jest.fn();
  createDeviceLocationSource().setFixHandler(handler);

  await runBackgroundTask('gilmoa-location', { locations: [{ ...LOCATION, mocked: true }] });

  expect(handler).toHaveBeenCalledWith([expect.objectContaining({ isMocked: true })]);
});

describe('foreground service', () => {
  it.each([
    ['en', 'Gilmoa is logging your trips'],
    ['ko', '길모아가 이동을 기록하고 있어요'],
  ])('starts with a notification in the language %s', async (languageCode, expectedTitle) => {
    jest.mocked(getLocales).mockReturnValue([{ languageCode }]);

    await createDeviceLocationSource().start('idle');

    expect(taskOptions.foregroundService.notificationTitle).toBe(expectedTitle);
  });

  it('keeps running when the sampling changes in the background', async () => {
    const locationSource = createDeviceLocationSource();
    await locationSource.start('idle');
    setAppState('background');

    await locationSource.start('active');

    expect(taskOptions.timeInterval).toBe(1_000);
    expect(isServiceRunning).toBe(true);
  });

  it('prefers the language chosen in the app to that of the device', async () => {
    await AsyncStorage.setItem('gilmoa.device', JSON.stringify({ language: 'ko' }));

    await createDeviceLocationSource().start('idle');

    expect(taskOptions.foregroundService.notificationTitle).toBe('길모아가 이동을 기록하고 있어요');
  });

  it('rejects when the location permission is missing', async () => {
    jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValue(new Error('Not authorized'));

    await expect(createDeviceLocationSource().start('idle')).rejects.toThrow('Not authorized');
  });
});

describe('restart notice', () => {
  it('asks the user to open the app when the task runs without its service', async () => {
    await runHeadlessStart();

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        content: expect.objectContaining({ title: 'Open Gilmoa to keep logging trips' }),
      }),
    );
  });

  it('is shown once across headless starts', async () => {
    await runHeadlessStart();

    await runHeadlessStart();

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('is not shown when the service outlived a swipe from the recent apps', async () => {
    isServiceRunning = true;

    await runHeadlessStart();

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('is dismissed by a start in the foreground', async () => {
    await runHeadlessStart();

    setAppState('active');
    await createDeviceLocationSource().start('idle');

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('tracking-restart');
  });
});
