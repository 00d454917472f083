import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createFakeServices } from '../dev/fakes/createFakeServices';
import { GRANTED_PERMISSIONS } from '../dev/fakes/permissions';
import { createRuntime } from '../src/runtime/createRuntime';
import { RuntimeProvider } from '../src/runtime/RuntimeProvider';
import { hasSeenPermissionsAtom } from '../src/state/permissions';
import { createDefaultApiServer } from './apiServer';
import { TEST_CREDENTIALS } from './apiServer/routes/auth';

// A Monday.
export const TEST_NOW_MS = Date.parse('2027-01-11T10:00:00+09:00');

/**
 * Renders the whole app at `url` on the fakes and Jest's fake timers, which also drive its clock.
 * `serviceOverrides` replace fakes.
 * `prepare` receives the runtime after its restoration and before the first render.
 */
export async function renderApp(
  url,
  {
    server = createDefaultApiServer(),
    isSignedIn = true,
    permissions = {},
    nowMs = TEST_NOW_MS,
    routes = './app',
    serviceOverrides = {},
    prepare = async (runtime) => {},
  } = {},
) {
  jest.useFakeTimers({ now: nowMs });
  const fakeServices = createFakeServices({ now: () => Date.now() }, server.transport);
  const services = { ...fakeServices, ...serviceOverrides };
  await services.permissions.update({ ...GRANTED_PERMISSIONS, ...permissions });
  if (isSignedIn) await services.tokenStore.write(TEST_CREDENTIALS);
  const runtime = createRuntime(services);
  await runtime.restoration;
  runtime.store.set(hasSeenPermissionsAtom, true);
  await prepare(runtime);

  const wrapper = ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
  const { getPathname } = renderRouter(routes, { initialUrl: url, wrapper });
  await advanceTime(0);
  return { server, services, runtime, getPathname };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
