import type { Permissions, PermissionSnapshot } from '../../src/services/permissions';
import { createStoredValue, type StoredValue } from './storedValue';

export const FRESH_INSTALL_PERMISSIONS: PermissionSnapshot = {
  location: { status: 'undetermined', canAskAgain: true },
  motion: { status: 'undetermined', canAskAgain: true },
  notifications: { status: 'undetermined', canAskAgain: true },
  isLocationServiceEnabled: true,
};

export const GRANTED_PERMISSIONS: PermissionSnapshot = {
  location: { status: 'always', canAskAgain: true },
  motion: { status: 'granted', canAskAgain: true },
  notifications: { status: 'granted', canAskAgain: true },
  isLocationServiceEnabled: true,
};

export interface FakePermissions extends Permissions {
  snapshot: StoredValue<PermissionSnapshot>;
  update(changes: Partial<PermissionSnapshot>): Promise<void>;
}

/** A user who accepts every prompt that can be shown, and allows everything in Settings. */
export function createFakePermissions(): FakePermissions {
  const snapshot = createStoredValue('permissions', FRESH_INSTALL_PERMISSIONS);
  const update = (changes: Partial<PermissionSnapshot>) =>
    snapshot.set({ ...snapshot.get(), ...changes });

  async function acceptPrompt<Name extends 'location' | 'motion' | 'notifications'>(
    name: Name,
    status: PermissionSnapshot[Name]['status'],
  ): Promise<void> {
    if (snapshot.get()[name].canAskAgain) await update({ [name]: { status, canAskAgain: true } });
  }

  return {
    snapshot,
    update,
    getSnapshot: () => snapshot.loading.then(snapshot.get),
    requestForegroundLocation: () => acceptPrompt('location', 'whenInUse'),
    requestBackgroundLocation: () => acceptPrompt('location', 'always'),
    requestMotion: () => acceptPrompt('motion', 'granted'),
    requestNotifications: () => acceptPrompt('notifications', 'granted'),
    openLocationServiceSettings: () => update({ isLocationServiceEnabled: true }),
    openSettings: () => snapshot.set(GRANTED_PERMISSIONS),
  };
}
