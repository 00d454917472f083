import type { DevServer } from './devServer';
import type { FakeServices } from './fakes/createFakeServices';
import type { DevClock } from './fakes/devClock';
import type { Replayer } from './replay/createReplayer';

/** What the dev panel and the end-to-end tests control. */
export interface DevTools {
  clock: DevClock;
  devServer: DevServer;
  replayer: Replayer;
  services: FakeServices;
}

declare global {
  /** Set by an end-to-end test before the bundle runs, since each test has its own server. */
  var gilmoaTestOptions: { apiUrl: string } | undefined;
  var gilmoaDevTools: DevTools | undefined;
}
