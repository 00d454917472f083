import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FRESH_INSTALL_PERMISSIONS, GRANTED_PERMISSIONS } from '../../dev/fakes/permissions';
import { createDefaultApiServer } from '../../test/apiServer';
import { TEST_CREDENTIALS } from '../../test/apiServer/routes/auth';
import { addNotificationRoutes, buildMessage } from '../../test/apiServer/routes/notifications';
import { createEmitter } from '../utils/createEmitter';
import { createRuntime } from './createRuntime';
import { startMessageDelivery } from './startMessageDelivery';

/** Starts the app without React, with one unread message on the server. */
async function startHeadless({ permissions = GRANTED_PERMISSIONS, kind = 'invite' } = {}) {
  const server = createDefaultApiServer();
  addNotificationRoutes(server, [buildMessage({ kind })]);
  const services = createFakeServices({ now: Date.now }, server.transport);
  await services.permissions.update(permissions);
  await services.tokenStore.write(TEST_CREDENTIALS);
  const runtime = createRuntime(services);
  const uploads = createEmitter();
  startMessageDelivery({ ...runtime, tracker: { subscribeToUploads: uploads.subscribe } });
  return {
    server,
    runtime,
    listShownIds: () => services.notificationCenter.getShownMessages().map(({ id }) => id),
    finishUpload: () => uploads.emitAsync(),
  };
}

beforeEach(() => jest.useFakeTimers());

it('shows a missed message after an upload', async () => {
  const { finishUpload, listShownIds } = await startHeadless();

  await finishUpload();

  expect(listShownIds()).toEqual(['message-1']);
});

it('shows a message once across uploads', async () => {
  const { finishUpload, listShownIds } = await startHeadless();

  await Promise.all([finishUpload(), finishUpload()]);

  expect(listShownIds()).toEqual(['message-1']);
});

it('does not repeat a message after a restart', async () => {
  await (await startHeadless()).finishUpload();
  const { finishUpload, listShownIds } = await startHeadless();

  await finishUpload();

  expect(listShownIds()).toEqual([]);
});

it('shows nothing without the notification permission', async () => {
  const { finishUpload, listShownIds } = await startHeadless({
    permissions: FRESH_INSTALL_PERMISSIONS,
  });

  await finishUpload();

  expect(listShownIds()).toEqual([]);
});

it('drops a response that arrives after a sign-out', async () => {
  const { server, runtime, finishUpload, listShownIds } = await startHeadless();
  server.handle('get', '/notifications/alerts', async () => {
    await runtime.session.signOut();
    return { items: [buildMessage()] };
  });

  await finishUpload();

  expect(listShownIds()).toEqual([]);
});

it('dismisses shown messages at sign-out', async () => {
  const { runtime, finishUpload, listShownIds } = await startHeadless();
  await finishUpload();

  await runtime.session.signOut();

  expect(listShownIds()).toEqual([]);
});

it.each([
  ['invite', ['inbox', 'events', 'ledger']],
  ['announcement', ['inbox', 'events']],
  ['event', ['inbox', 'events']],
])('after a message of the kind %s, invalidates %j', async (kind, expectedKeys) => {
  const { runtime, finishUpload } = await startHeadless({ kind });
  await runtime.restoration;
  const keys = ['inbox', 'events', 'ledger'];
  keys.forEach((key) => runtime.queryClient.setQueryData([key], {}));

  await finishUpload();

  const isInvalidated = (key) => runtime.queryClient.getQueryState([key]).isInvalidated;
  expect(keys.filter(isInvalidated)).toEqual(expectedKeys);
});

it.each([
  ['event', '(Ad) A friend joined Gilmoa', 'Yuna used your code.\nTurn off: My > Notifications'],
  ['announcement', 'A friend joined Gilmoa', 'Yuna used your code.'],
])('labels only event news as advertising: %s', async (kind, title, body) => {
  const { runtime, finishUpload } = await startHeadless({ kind });

  await finishUpload();

  expect(runtime.services.notificationCenter.getShownMessages()).toMatchObject([{ title, body }]);
});
