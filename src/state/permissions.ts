import { createStoredAtom } from './storedAtoms';

export const hasSeenPermissionsAtom = createStoredAtom('account', 'hasSeenPermissions', false);
