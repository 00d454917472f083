import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'jotai';

import { createApiClient, type ApiClient } from '../api/client';
import { getDeviceLanguage } from '../i18n/deviceLanguage';
import type { Services } from '../services/services';
import { deviceLanguageAtom, languageAtom } from '../state/settings';
import { codeRequestAtom } from '../state/signIn';
import { clearStoredAtoms, restoreStoredAtoms, type Store } from '../state/storedAtoms';
import type { Tracker } from '../tracking/tracker';
import { handleRefusedToken } from './accountDeletion';
import { createQueryClient, restoreQueryCache } from './queryCache';
import { createSession, type Session } from './session';
import { startMessageDelivery } from './startMessageDelivery';
import { startPhotoCleanup } from './startPhotoCleanup';
import { startTracker } from './startTracker';

/** The long-lived objects of the app. A headless start creates them without mounting React. */
export interface Runtime {
  services: Services;
  api: ApiClient;
  session: Session;
  store: Store;
  queryClient: QueryClient;
  tracker: Tracker;
  /** Resolves once settings, cache and session are read from the phone. It never rejects. */
  restoration: Promise<void>;
  /** Removes all that an account left on the phone, except its trips that await an upload. */
  clearAccountData(): void;
}

export function createRuntime(services: Services): Runtime {
  const store = createStore();
  store.set(deviceLanguageAtom, getDeviceLanguage());
  const queryClient = createQueryClient();
  const session = createSession(services.tokenStore);

  const api = createApiClient({
    transport: services.transport,
    connectivity: services.connectivity,
    getToken: async () => (await session.getCredentials())?.token ?? null,
    getLanguage: () => store.get(languageAtom),
    onTokenRefused: (token) => void handleRefusedToken(runtime, token).catch(console.error),
  });

  const tracker = startTracker({ services, api, session, queryClient });

  function clearAccountData(): void {
    queryClient.clear();
    clearStoredAtoms(store, 'account');
    services.reminders.cancelAll().catch(console.error);
    services.notificationCenter.dismiss().catch(console.error);
  }

  function clearAccountDataIfSignedOut(): void {
    if (session.getState().status !== 'signedOut') return;
    clearAccountData();
    store.set(codeRequestAtom, null);
  }

  async function restoreState(): Promise<void> {
    await Promise.all([
      restoreStoredAtoms(store, 'device').catch(console.error),
      restoreStoredAtoms(store, 'account').catch(console.error),
      restoreQueryCache(queryClient).catch(console.error),
      session.getCredentials().catch(console.error),
    ]);
    // The process can be killed between a sign-out and the write that empties the cache.
    clearAccountDataIfSignedOut();
    session.subscribe(clearAccountDataIfSignedOut);
  }

  const restoration = restoreState();
  const runtime: Runtime = {
    services,
    api,
    session,
    store,
    queryClient,
    tracker,
    restoration,
    clearAccountData,
  };
  startMessageDelivery(runtime);
  startPhotoCleanup(runtime);
  return runtime;
}
