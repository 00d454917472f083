import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { LocationSource } from './locationSource';
import type { MotionSource } from './motionSource';
import type { Permissions } from './permissions';
import type { RouteMapComponent } from './routeMap';
import type { TokenStore } from './tokenStore';
import type { TrackBuffer } from './trackBuffer';
import type { Transport } from './transport';

/** Everything that an entry point constructs and passes to `registerApp`. */
export interface Services {
  clock: Clock;
  connectivity: Connectivity;
  locationSource: LocationSource;
  motionSource: MotionSource;
  permissions: Permissions;
  RouteMap: RouteMapComponent;
  tokenStore: TokenStore;
  trackBuffer: TrackBuffer;
  transport: Transport;
}
