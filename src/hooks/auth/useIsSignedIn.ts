import { useSyncExternalStore } from 'react';

import { useRuntime } from '../useRuntime';

export function useIsSignedIn(): boolean {
  const { session } = useRuntime();
  return useSyncExternalStore(session.subscribe, session.getState).status === 'signedIn';
}
