export interface PermissionState<Status> {
  status: Status;
  /** False once the system shows no more prompts, so only Settings can change `status`. */
  canAskAgain: boolean;
}

export type PermissionStatus = 'undetermined' | 'denied' | 'granted';

/** Only `always` allows tracking. `approximate` is any grant without precise location. */
export type LocationPermissionStatus =
  'undetermined' | 'denied' | 'approximate' | 'whenInUse' | 'always';

export interface PermissionSnapshot {
  location: PermissionState<LocationPermissionStatus>;
  motion: PermissionState<PermissionStatus>;
  notifications: PermissionState<PermissionStatus>;
  /** The device-wide location switch. */
  isLocationServiceEnabled: boolean;
}

/** Each request shows the system prompt if it can; read the result with `getSnapshot`. */
export interface Permissions {
  getSnapshot(): Promise<PermissionSnapshot>;
  requestForegroundLocation(): Promise<void>;
  requestBackgroundLocation(): Promise<void>;
  requestMotion(): Promise<void>;
  requestNotifications(): Promise<void>;
  openSettings(): Promise<void>;
  /** Opens the page with the device-wide location switch, or the nearest one that iOS allows. */
  openLocationServiceSettings(): Promise<void>;
}
