import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { GRANTED_PERMISSIONS } from '../../dev/fakes/permissions';
import { emitEntry, listEntries } from '../../dev/replay/recording';
import { SCENARIOS } from '../../dev/replay/scenarios';
import { createDefaultApiServer, Refusal } from '../../test/apiServer';
import { TEST_CREDENTIALS } from '../../test/apiServer/routes/auth';
import { createRuntime } from './createRuntime';

/** Starts the runtime as a background launch does, without rendering. */
async function startHeadless() {
  jest.useFakeTimers({ now: 0 });
  const server = createDefaultApiServer();
  server.handle('post', '/trips/{id}/points', () => undefined);
  server.handle('post', '/trips/{id}/finish', () => ({}));
  const services = createFakeServices({ now: () => Date.now() }, server.transport);
  await services.permissions.update(GRANTED_PERMISSIONS);
  await services.tokenStore.write(TEST_CREDENTIALS);
  const runtime = createRuntime(services);
  await runtime.restoration;
  await runtime.tracker.tick();

  async function replayDrive() {
    for (const entry of listEntries(SCENARIOS.drive())) await emitEntry(services, entry);
  }
  return { server, services, runtime, replayDrive };
}

it('records and uploads a trip without React', async () => {
  const { server, replayDrive } = await startHeadless();

  await replayDrive();

  expect(server.listRequests('post', '/trips/{id}/finish')).toMatchObject([
    { body: { batchCount: 1, isCyclingDominant: false } },
  ]);
});

it('marks cached queries as stale after an upload', async () => {
  const { runtime, replayDrive } = await startHeadless();
  runtime.queryClient.setQueryData(['trips'], []);

  await replayDrive();

  expect(runtime.queryClient.getQueryState(['trips']).isInvalidated).toBe(true);
});

it('stops tracking and keeps the trip when the upload gets a 401', async () => {
  const { server, services, runtime, replayDrive } = await startHeadless();
  server.refuse('post', '/trips/{id}/points', new Refusal(401, 'unauthorized', 'Sign in again.'));

  await replayDrive();

  expect(runtime.tracker.getSnapshot().state).toEqual({ status: 'off', reason: 'signedOut' });
  expect(await services.trackBuffer.listTrips(TEST_CREDENTIALS.userId)).toHaveLength(1);
});
