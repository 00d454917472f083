import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createDefaultApiServer, Refusal } from '../../test/apiServer';
import { TEST_CREDENTIALS } from '../../test/apiServer/routes/auth';
import { createRuntime } from './createRuntime';
import { PERSISTED_QUERY } from './queryCache';

async function startRuntime(server = createDefaultApiServer()) {
  const runtime = createRuntime(createFakeServices({ now: Date.now }, server.transport));
  await runtime.restoration;
  return runtime;
}

async function startWithCachedCoupons(server) {
  const runtime = await startRuntime(server);
  await runtime.session.signIn(TEST_CREDENTIALS);
  await runtime.queryClient.fetchQuery({
    ...PERSISTED_QUERY,
    queryKey: ['coupons'],
    queryFn: () => ['A1'],
  });
  await jest.advanceTimersByTimeAsync(2_000);
  return runtime;
}

beforeEach(() => jest.useFakeTimers());

it('restores persisted queries after a restart', async () => {
  await startWithCachedCoupons();

  const { queryClient } = await startRuntime();

  expect(queryClient.getQueryData(['coupons'])).toEqual(['A1']);
});

it('marks a restored query as stale, however recent it is', async () => {
  await startWithCachedCoupons();

  const { queryClient } = await startRuntime();

  expect(queryClient.getQueryState(['coupons']).isInvalidated).toBe(true);
});

it('restores no query after a sign-out', async () => {
  await (await startWithCachedCoupons()).session.signOut();

  const { queryClient } = await startRuntime();

  expect(queryClient.getQueryData(['coupons'])).toBeUndefined();
});

it('signs out on a 401', async () => {
  const server = createDefaultApiServer();
  server.refuse('get', '/me', new Refusal(401, 'unauthenticated', 'Please sign in again.'));
  const { api, session } = await startWithCachedCoupons(server);

  await api.get('/me').catch(() => {});

  expect(session.getState()).toEqual({ status: 'signedOut' });
});
