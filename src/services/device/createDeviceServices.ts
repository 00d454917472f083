import { RouteSketch } from '../../components/map/RouteSketch';
import { createDeviceClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { createDeviceMotionSource } from './motionSource';
import { createDevicePermissions } from './permissions';
import { createDeviceTokenStore } from './tokenStore';
import { createDeviceTransport } from './transport';

/** Call it while the entry point is evaluated, because it defines the background tasks. */
export function createDeviceServices() {
  const clock = createDeviceClock();
  return {
    clock,
    RouteMap: RouteSketch,
    connectivity: createDeviceConnectivity(),
    tokenStore: createDeviceTokenStore(),
    transport: createDeviceTransport(),
    permissions: createDevicePermissions(),
    motionSource: createDeviceMotionSource(clock),
  };
}
