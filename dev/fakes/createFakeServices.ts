import { RouteSketch } from '../../src/components/map/RouteSketch';
import type { Clock } from '../../src/services/clock';
import { createSocketPushChannel } from '../../src/services/device/pushChannel';
import type { Services } from '../../src/services/services';
import type { Transport } from '../../src/services/transport';
import { createFakeConnectivity } from './connectivity';
import { createDisconnectableTransport } from './disconnectableTransport';
import { createFakeLocationSource } from './locationSource';
import { createFakeMotionSource } from './motionSource';
import { createFakeNotificationCenter } from './notificationCenter';
import { createFakePermissions } from './permissions';
import { createScriptedPushChannel } from './pushChannel';
import { createFakeShareSheet } from './shareSheet';
import { createFakeReminders } from './reminders';
import { createFakePhotoPicker } from './photoPicker';
import { createFakeTokenStore } from './tokenStore';
import { createFakeTrackBuffer } from './trackBuffer';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The stand-ins for the phone, shared by the dev entry point and the Jest tests. */
export function createFakeServices(clock: Clock, transport: Transport) {
  const connectivity = createFakeConnectivity();
  const permissions = createFakePermissions();
  return {
    clock,
    connectivity,
    locationSource: createFakeLocationSource(),
    motionSource: createFakeMotionSource(),
    notificationCenter: createFakeNotificationCenter(),
    permissions,
    pushChannel: createScriptedPushChannel(createSocketPushChannel(transport, permissions)),
    reminders: createFakeReminders(),
    photoPicker: createFakePhotoPicker(),
    RouteMap: RouteSketch,
    shareSheet: createFakeShareSheet(),
    tokenStore: createFakeTokenStore(),
    trackBuffer: createFakeTrackBuffer(),
    transport: createDisconnectableTransport(transport, connectivity),
  } satisfies Services;
}
