import { waitFor } from '@testing-library/react-native';
import * as Network from 'expo-network';

import { mockAppState } from '../../../test/appState';
import { createDeviceConnectivity } from './connectivity';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };

function emitNetworkState(state) {
  jest.mocked(Network.addNetworkStateListener).mock.lastCall[0](state);
}

let setAppState;

beforeEach(() => {
  setAppState = mockAppState();
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(ONLINE);
});

it('is online before the first reading arrives', () => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(OFFLINE);

  expect(createDeviceConnectivity().isOnline()).toBe(true);
});

it('detects a start in airplane mode without an event', async () => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(OFFLINE);

  const connectivity = createDeviceConnectivity();

  await waitFor(() => expect(connectivity.isOnline()).toBe(false));
});

it('notifies subscribers once per change', () => {
  const listener = jest.fn();
  createDeviceConnectivity().subscribe(listener);

  [ONLINE, OFFLINE, OFFLINE, ONLINE].forEach(emitNetworkState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('stays online on a network that the system has not validated', () => {
  const connectivity = createDeviceConnectivity();

  emitNetworkState({ isConnected: true, isInternetReachable: false });

  expect(connectivity.isOnline()).toBe(true);
});

it('reads the state again when the app returns to the foreground', async () => {
  const connectivity = createDeviceConnectivity();
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(OFFLINE);

  setAppState('active');

  await waitFor(() => expect(connectivity.isOnline()).toBe(false));
});
