import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Permissions, PermissionSnapshot, PermissionState } from '../permissions';

// iOS shows the "Always" prompt once, and expo-location remembers that only until the process ends.
const ALWAYS_PROMPT_KEY = 'permissions.hasRequestedAlways';

function toPermissionState<Status>(response: PermissionState<Status>): PermissionState<Status> {
  return { status: response.status, canAskAgain: response.canAskAgain };
}

async function getLocationState(): Promise<PermissionSnapshot['location']> {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (foreground.status !== 'granted') {
    const status = foreground.status === 'denied' ? 'denied' : 'undetermined';
    return { status, canAskAgain: foreground.canAskAgain };
  }
  // Neither platform reports whether it would prompt for precision again, so Settings is the fix.
  if (foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse') {
    return { status: 'approximate', canAskAgain: false };
  }

  const background = await Location.getBackgroundPermissionsAsync();
  if (background.granted) return { status: 'always', canAskAgain: true };
  const hasRequestedAlways = (await AsyncStorage.getItem(ALWAYS_PROMPT_KEY)) !== null;
  return { status: 'whenInUse', canAskAgain: background.canAskAgain && !hasRequestedAlways };
}

export function createDevicePermissions(): Permissions {
  return {
    async getSnapshot() {
      const [location, motion, notifications, isLocationServiceEnabled] = await Promise.all([
        getLocationState(),
        Location.getMotionActivityPermissionsAsync(),
        Notifications.getPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return {
        location,
        motion: toPermissionState(motion),
        notifications: toPermissionState(notifications),
        isLocationServiceEnabled,
      };
    },

    async requestForegroundLocation() {
      // After "Allow Once" expires, iOS offers both prompts again.
      await AsyncStorage.removeItem(ALWAYS_PROMPT_KEY);
      await Location.requestForegroundPermissionsAsync();
    },

    async requestBackgroundLocation() {
      await Location.requestBackgroundPermissionsAsync();
      if (Platform.OS === 'ios') await AsyncStorage.setItem(ALWAYS_PROMPT_KEY, 'true');
    },

    async requestMotion() {
      await Location.requestMotionActivityPermissionsAsync();
    },

    async requestNotifications() {
      await Notifications.requestPermissionsAsync();
    },

    openSettings: () => Linking.openSettings(),

    openLocationServiceSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
