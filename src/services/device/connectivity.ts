import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { createEmitter } from '../../utils/createEmitter';
import type { Connectivity } from '../connectivity';

export function createDeviceConnectivity(): Connectivity {
  const emitter = createEmitter<boolean>();
  // Online until the first reading arrives, so that the app does not start with an offline notice.
  let isOnline = true;

  // `isInternetReachable` is ignored: Android derives it from a probe of a public server, which
  // fails on networks that can still reach the API.
  function applyState({ isConnected = true }: Network.NetworkState): void {
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    emitter.emit(isOnline);
  }

  function refreshState(): void {
    void Network.getNetworkStateAsync().then(applyState);
  }

  Network.addNetworkStateListener(applyState);
  // Android emits no initial event while offline, and a suspended app misses events.
  refreshState();
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshState();
  });

  return { isOnline: () => isOnline, subscribe: emitter.subscribe };
}
