import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { DeviceRouteMap } from './DeviceRouteMap';
import { createDeviceLocationSource } from './locationSource';
import { createDeviceMotionSource } from './motionSource';
import { createDeviceNotificationCenter } from './notificationCenter';
import { createDevicePermissions } from './permissions';
import { createSocketPushChannel } from './pushChannel';
import { createDeviceShareSheet } from './shareSheet';
import { createDeviceReminders } from './reminders';
import { createDevicePhotoPicker } from './photoPicker';
import { createSqliteTrackBuffer } from './sqliteTrackBuffer';
import { createDeviceTokenStore } from './tokenStore';
import { createDeviceTransport } from './transport';

/** Call it while the entry point is evaluated, because it defines the background tasks. */
export function createDeviceServices() {
  const clock = createDeviceClock();
  const permissions = createDevicePermissions();
  const transport = createDeviceTransport();
  return {
    clock,
    RouteMap: DeviceRouteMap,
    connectivity: createDeviceConnectivity(),
    tokenStore: createDeviceTokenStore(),
    trackBuffer: createSqliteTrackBuffer(() => openDatabaseAsync('gilmoa-tracks.db')),
    transport,
    permissions,
    notificationCenter: createDeviceNotificationCenter(),
    pushChannel: createSocketPushChannel(transport, permissions),
    shareSheet: createDeviceShareSheet(),
    reminders: createDeviceReminders(),
    photoPicker: createDevicePhotoPicker(),
    locationSource: createDeviceLocationSource(),
    motionSource: createDeviceMotionSource(clock),
  };
}
