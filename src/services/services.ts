import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { Permissions } from './permissions';
import type { RouteMapComponent } from './routeMap';
import type { TokenStore } from './tokenStore';
import type { Transport } from './transport';

/** Everything that an entry point constructs and passes to `registerApp`. */
export interface Services {
  clock: Clock;
  connectivity: Connectivity;
  permissions: Permissions;
  RouteMap: RouteMapComponent;
  tokenStore: TokenStore;
  transport: Transport;
}
