import { createDeviceClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { createDevicePermissions } from './permissions';
import { createDeviceTokenStore } from './tokenStore';
import { createDeviceTransport } from './transport';

/** Call it while the entry point is evaluated, because it defines the background tasks. */
export function createDeviceServices() {
  return {
    clock: createDeviceClock(),
    connectivity: createDeviceConnectivity(),
    tokenStore: createDeviceTokenStore(),
    transport: createDeviceTransport(),
    permissions: createDevicePermissions(),
  };
}
