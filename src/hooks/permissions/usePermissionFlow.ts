import { useMutation } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';

import { hasSeenPermissionsAtom } from '../../state/permissions';
import { useGoBack } from '../useGoBack';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import type { PermissionStep } from './permissionStep';

interface PermissionFlow {
  /** Shows the step's system prompt or opens Settings; leaves the screen when `complete`. */
  performStep(step: PermissionStep): void;
  requestNotifications(): void;
  openSettings(): void;
  leaveFlow(): void;
  isRequesting: boolean;
}

export function usePermissionFlow(): PermissionFlow {
  const { services, tracker } = useRuntime();
  const { permissions } = services;
  const setHasSeenPermissions = useSetAtom(hasSeenPermissionsAtom);
  const goBack = useGoBack();
  const { showError } = useToast();

  const { mutate: runRequest, isPending: isRequesting } = useMutation({
    networkMode: 'always',
    mutationFn: async (request: () => Promise<void>) => {
      await request();
      await tracker.refresh();
    },
    onError: showError,
  });

  function leaveFlow(): void {
    setHasSeenPermissions(true);
    goBack();
  }

  function performStep(step: PermissionStep): void {
    switch (step) {
      case 'locationPrompt':
        return runRequest(permissions.requestForegroundLocation);
      case 'alwaysPrompt':
        return runRequest(permissions.requestBackgroundLocation);
      case 'motionPrompt':
        return runRequest(permissions.requestMotion);
      case 'locationServiceSettings':
        return runRequest(permissions.openLocationServiceSettings);
      case 'complete':
        return leaveFlow();
      default:
        return runRequest(permissions.openSettings);
    }
  }

  return {
    performStep,
    requestNotifications: () => runRequest(permissions.requestNotifications),
    openSettings: () => runRequest(permissions.openSettings),
    leaveFlow,
    isRequesting,
  };
}
