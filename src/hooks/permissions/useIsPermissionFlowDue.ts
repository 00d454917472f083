import { useAtomValue } from 'jotai';

import { hasSeenPermissionsAtom } from '../../state/permissions';
import { useTrackerSnapshot } from '../tracking/useTrackerSnapshot';
import { getPermissionStep } from './permissionStep';

/** The flow opens by itself once per sign-in, and only if a permission is missing. */
export function useIsPermissionFlowDue(): boolean {
  const hasSeenPermissions = useAtomValue(hasSeenPermissionsAtom);
  const isPermissionMissing = useTrackerSnapshot(
    ({ permissions }) => permissions !== null && getPermissionStep(permissions) !== 'complete',
  );
  return isPermissionMissing && !hasSeenPermissions;
}
