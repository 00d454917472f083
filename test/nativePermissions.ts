import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

export const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: true };
export const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

/** Sets the responses of expo-location and expo-notifications, which the test must `jest.mock`. */
export function mockNativePermissions({
  foreground = UNDETERMINED,
  background = UNDETERMINED,
  motion = UNDETERMINED,
  notifications = UNDETERMINED,
  isLocationServiceEnabled = true,
} = {}) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(foreground);
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue(background);
  jest.mocked(Location.getMotionActivityPermissionsAsync).mockResolvedValue(motion);
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(notifications);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isLocationServiceEnabled);
}
