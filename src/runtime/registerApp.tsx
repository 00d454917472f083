import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '../services/services';
import { AppRoutes } from './AppRoutes';
import { createRuntime, type Runtime } from './createRuntime';
import { RuntimeProvider } from './RuntimeProvider';

/** Starts the app on `services`. `overlay` is drawn above every screen. */
export function registerApp(services: Services, overlay?: ReactNode): Runtime {
  const runtime = createRuntime(services);
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <RuntimeProvider runtime={runtime}>
      <AppRoutes />
      {overlay}
    </RuntimeProvider>
  ));
  return runtime;
}
