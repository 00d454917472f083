import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { getDeviceLanguage } from '../i18n/deviceLanguage';
import { deviceLanguageAtom } from '../state/settings';
import { FONT_ASSETS } from '../theme/fonts';
import { useIsOnline } from './useIsOnline';
import { useOnForeground } from './useOnForeground';
import { useRuntime } from './useRuntime';

/** Keeps the runtime in step with the device. Startup waits for local reads only. */
export function useAppLifecycle(): { isReady: boolean } {
  const { restoration, session, store } = useRuntime();
  const isOnline = useIsOnline();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => void restoration.then(() => setIsRestored(true)), [restoration]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  useOnForeground(() => {
    store.set(deviceLanguageAtom, getDeviceLanguage());
    session.getCredentials().catch(console.error);
    focusManager.onFocus();
  });

  return { isReady };
}
