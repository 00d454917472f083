import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { DeviceRouteMap } from './DeviceRouteMap';
import { createDeviceLocationSource } from './locationSource';
import { createDeviceMotionSource } from './motionSource';
import { createDevicePermissions } from './permissions';
import { createSqliteTrackBuffer } from './sqliteTrackBuffer';
import { createDeviceTokenStore } from './tokenStore';
import { createDeviceTransport } from './transport';

/** Call it while the entry point is evaluated, because it defines the background tasks. */
export function createDeviceServices() {
  const clock = createDeviceClock();
  return {
    clock,
    RouteMap: DeviceRouteMap,
    connectivity: createDeviceConnectivity(),
    tokenStore: createDeviceTokenStore(),
    trackBuffer: createSqliteTrackBuffer(() => openDatabaseAsync('gilmoa-tracks.db')),
    transport: createDeviceTransport(),
    permissions: createDevicePermissions(),
    locationSource: createDeviceLocationSource(),
    motionSource: createDeviceMotionSource(clock),
  };
}
