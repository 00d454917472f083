import { useMutation } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { Platform } from 'react-native';

import { hasSeenPermissionsAtom } from '../../state/permissions';
import { useGoBack } from '../useGoBack';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { isPromptStep, type PermissionStep } from './permissionStep';

interface PermissionFlow {
  /** Shows the step's system prompt or opens Settings; leaves the screen when `complete`. */
  performStep(step: PermissionStep): void;
  canSkipStep(step: PermissionStep): boolean;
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
  const [lastPerformedStep, setLastPerformedStep] = useState<PermissionStep | null>(null);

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
    setLastPerformedStep(step);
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

  // App Review requires a disclosure to lead to its prompt, where the user can decline; Google Play
  // requires a way to decline the disclosure itself. A prompt that fails to show must not trap anyone.
  function canSkipStep(step: PermissionStep): boolean {
    if (step === 'complete') return false;
    const hasPromptEnded = step === lastPerformedStep && !isRequesting;
    return Platform.OS !== 'ios' || !isPromptStep(step) || hasPromptEnded;
  }

  return {
    performStep,
    canSkipStep,
    requestNotifications: () => runRequest(permissions.requestNotifications),
    openSettings: () => runRequest(permissions.openSettings),
    leaveFlow,
    isRequesting,
  };
}
