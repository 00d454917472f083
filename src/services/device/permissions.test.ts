import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { BLOCKED, GRANTED, mockNativePermissions } from '../../../test/nativePermissions';
import { createDevicePermissions } from './permissions';

jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const PRECISE = { ...GRANTED, ios: { accuracy: 'full' } };
const REDUCED = { ...GRANTED, ios: { accuracy: 'reduced' } };

async function getLocationState() {
  return (await createDevicePermissions().getSnapshot()).location;
}

beforeEach(() => jest.clearAllMocks());

it('reports every permission as undetermined on a fresh install', async () => {
  mockNativePermissions();

  expect(await createDevicePermissions().getSnapshot()).toEqual({
    location: { status: 'undetermined', canAskAgain: true },
    motion: { status: 'undetermined', canAskAgain: true },
    notifications: { status: 'undetermined', canAskAgain: true },
    isLocationServiceEnabled: true,
  });
});

it.each([
  ['denied', false, { foreground: BLOCKED, background: BLOCKED }],
  ['whenInUse', true, { foreground: PRECISE }],
  ['whenInUse', false, { foreground: PRECISE, background: BLOCKED }],
  ['always', true, { foreground: PRECISE, background: GRANTED }],
  ['approximate', false, { foreground: REDUCED, background: GRANTED }],
])('reports location as %s with canAskAgain %s', async (status, canAskAgain, responses) => {
  mockNativePermissions(responses);

  expect(await getLocationState()).toEqual({ status, canAskAgain });
});

it('remembers after a restart that the Always prompt was used', async () => {
  mockNativePermissions({ foreground: PRECISE });

  await createDevicePermissions().requestBackgroundLocation();

  expect(await getLocationState()).toEqual({ status: 'whenInUse', canAskAgain: false });
});

it('offers the Always prompt again after a new When In Use prompt', async () => {
  mockNativePermissions({ foreground: PRECISE });
  await createDevicePermissions().requestBackgroundLocation();

  await createDevicePermissions().requestForegroundLocation();

  expect(await getLocationState()).toEqual({ status: 'whenInUse', canAskAgain: true });
});

it.each([
  ['requestForegroundLocation', Location.requestForegroundPermissionsAsync],
  ['requestBackgroundLocation', Location.requestBackgroundPermissionsAsync],
  ['requestMotion', Location.requestMotionActivityPermissionsAsync],
  ['requestNotifications', Notifications.requestPermissionsAsync],
])('%s shows its system prompt', async (methodName, nativeRequest) => {
  await createDevicePermissions()[methodName]();

  expect(nativeRequest).toHaveBeenCalledTimes(1);
});

it("opens the app's settings for the location switch, the only page that iOS links to", async () => {
  await createDevicePermissions().openLocationServiceSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
