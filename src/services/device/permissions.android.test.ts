import { Linking } from 'react-native';

import { DENIED, GRANTED, mockNativePermissions } from '../../../test/nativePermissions';
import { createDevicePermissions } from './permissions';

jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('reports a coarse grant as approximate', async () => {
  mockNativePermissions({
    foreground: { ...GRANTED, android: { accuracy: 'coarse' } },
    background: GRANTED,
  });

  const { location } = await createDevicePermissions().getSnapshot();

  expect(location).toEqual({ status: 'approximate', canAskAgain: false });
});

it('can ask for background location again after one refusal', async () => {
  mockNativePermissions({
    foreground: { ...GRANTED, android: { accuracy: 'fine' } },
    background: DENIED,
  });
  const permissions = createDevicePermissions();

  await permissions.requestBackgroundLocation();

  const { location } = await permissions.getSnapshot();
  expect(location).toEqual({ status: 'whenInUse', canAskAgain: true });
});

it('opens the system page with the device-wide location switch', async () => {
  await createDevicePermissions().openLocationServiceSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

it("opens the app's settings also while the device-wide switch is off", async () => {
  mockNativePermissions({ isLocationServiceEnabled: false });

  await createDevicePermissions().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
