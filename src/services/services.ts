import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { LocationSource } from './locationSource';
import type { MotionSource } from './motionSource';
import type { NotificationCenter } from './notificationCenter';
import type { Permissions } from './permissions';
import type { PushChannel } from './pushChannel';
import type { Reminders } from './reminders';
import type { PhotoPicker } from './photoPicker';
import type { RouteMapComponent } from './routeMap';
import type { ShareSheet } from './shareSheet';
import type { TokenStore } from './tokenStore';
import type { TrackBuffer } from './trackBuffer';
import type { Transport } from './transport';

/** Everything that an entry point constructs and passes to `registerApp`. */
export interface Services {
  clock: Clock;
  connectivity: Connectivity;
  locationSource: LocationSource;
  motionSource: MotionSource;
  notificationCenter: NotificationCenter;
  permissions: Permissions;
  pushChannel: PushChannel;
  reminders: Reminders;
  photoPicker: PhotoPicker;
  RouteMap: RouteMapComponent;
  shareSheet: ShareSheet;
  tokenStore: TokenStore;
  trackBuffer: TrackBuffer;
  transport: Transport;
}
