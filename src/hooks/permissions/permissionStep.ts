import type { PermissionSnapshot } from '../../services/permissions';

export type PermissionStep =
  | 'locationServiceSettings'
  | 'locationPrompt'
  | 'locationSettings'
  | 'precisionSettings'
  | 'alwaysPrompt'
  | 'alwaysSettings'
  | 'motionPrompt'
  | 'motionSettings'
  | 'complete';

/** Whether the step's button shows a system prompt, as opposed to opening Settings. */
export function isPromptStep(step: PermissionStep): boolean {
  return step === 'locationPrompt' || step === 'alwaysPrompt' || step === 'motionPrompt';
}

/** Returns the first requirement of tracking that `permissions` does not meet. */
export function getPermissionStep(permissions: PermissionSnapshot): PermissionStep {
  const { location, motion, isLocationServiceEnabled } = permissions;
  // This comes first because iOS reports the permission as denied while the switch is off.
  if (!isLocationServiceEnabled) return 'locationServiceSettings';

  switch (location.status) {
    case 'undetermined':
    case 'denied':
      return location.canAskAgain ? 'locationPrompt' : 'locationSettings';
    case 'approximate':
      return 'precisionSettings';
    case 'whenInUse':
      return location.canAskAgain ? 'alwaysPrompt' : 'alwaysSettings';
    case 'always':
      if (motion.status === 'granted') return 'complete';
      return motion.canAskAgain ? 'motionPrompt' : 'motionSettings';
  }
}
