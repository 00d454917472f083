import { registerApp } from '../src/runtime/registerApp';
import { createDeviceTransport } from '../src/services/device/transport';
import { SECOND_MS } from '../src/utils/time';
import { createDevServer } from './devServer';
import type { DevTools } from './devTools';
import { createFakeServices } from './fakes/createFakeServices';
import { createDevClock } from './fakes/devClock';
import { DevPanel } from './panel/DevPanel';
import { createReplayer } from './replay/createReplayer';

const DEFAULT_API_URL = 'http://127.0.0.1:8000';
const CLOCK_SYNC_INTERVAL_MS = 2 * SECOND_MS;

const testOptions = globalThis.gilmoaTestOptions;
const transport = createDeviceTransport(
  testOptions?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL,
);
const devServer = createDevServer(transport.apiUrl);
const clock = createDevClock(devServer);
const services = createFakeServices(clock, transport);
const replayer = createReplayer(services, clock, () => runtime.tracker);
const devTools: DevTools = { clock, devServer, replayer, services };
globalThis.gilmoaDevTools = devTools;

// A failure means that the server is not up yet; the next interval tries again.
const synchronizeClock = () => clock.synchronize().catch(() => {});
void synchronizeClock();
setInterval(synchronizeClock, CLOCK_SYNC_INTERVAL_MS);

const runtime = registerApp(
  services,
  <DevPanel devTools={devTools} isHandleHidden={!!testOptions} />,
);
// On a phone, a permission changes while the app is in the background, and its return refreshes.
services.permissions.snapshot.subscribe(() => void runtime.tracker.refresh());
