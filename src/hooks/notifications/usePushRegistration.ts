import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { languageAtom } from '../../state/settings';
import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';
import { useNotificationPermission } from './useNotificationPermission';

/** Registers only in the foreground, because the pings of an open socket keep the radio awake. */
export function usePushRegistration(): void {
  const { services, session } = useRuntime();
  const { pushChannel } = services;
  const language = useAtomValue(languageAtom);
  const isGranted = useNotificationPermission()?.status === 'granted';
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const shouldRegister = isGranted && isForeground && isOnline;

  useEffect(() => {
    if (!shouldRegister) return;
    let isCancelled = false;
    async function registerChannel(): Promise<void> {
      const credentials = await session.getCredentials();
      if (credentials && !isCancelled) {
        await pushChannel.register({ token: credentials.token, language });
      }
    }
    registerChannel().catch(console.error);
    return () => {
      isCancelled = true;
      pushChannel.unregister();
    };
  }, [shouldRegister, language, pushChannel, session]);
}
