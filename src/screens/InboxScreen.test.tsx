import { screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { addNotificationRoutes, buildMessage } from '../../test/apiServer/routes/notifications';
import { advanceTime, renderApp } from '../../test/renderApp';

function createServer(messages) {
  const server = createDefaultApiServer();
  addNotificationRoutes(server, messages);
  return server;
}

const findRow = () => screen.findByRole('button', { name: /A friend joined Gilmoa,/ });

it('explains an empty inbox', async () => {
  await renderApp('/inbox');

  expect(await screen.findByText('No notifications yet')).toBeVisible();
});

it('describes an unread message with its age', async () => {
  await renderApp('/inbox', { server: createServer([buildMessage()]) });

  expect(await findRow()).toHaveAccessibleName(
    'Unread, A friend joined Gilmoa, Yuna used your code., 1 hour ago',
  );
});

it('opens the target of a message', async () => {
  const { getPathname } = await renderApp('/inbox', { server: createServer([buildMessage()]) });

  await userEvent.press(await findRow());

  expect(getPathname()).toBe('/invite');
});

it('marks a pressed message as read', async () => {
  const message = buildMessage({ target: { type: 'inbox', id: null } });
  await renderApp('/inbox', { server: createServer([message]) });

  await userEvent.press(await findRow());
  await advanceTime(100);

  expect(await findRow()).not.toHaveAccessibleName(/^Unread/);
});

it('marks every message as read', async () => {
  const server = createServer([buildMessage(), buildMessage({ id: 'message-2' })]);
  await renderApp('/inbox', { server });

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));
  await advanceTime(100);

  expect(screen.queryAllByRole('button', { name: /^Unread/ })).toEqual([]);
});

it('shows why marking all as read failed', async () => {
  const server = createServer([buildMessage()]);
  server.refuse('put', '/notifications/read');
  await renderApp('/inbox', { server });

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByText('The server failed.')).toBeVisible();
});

it('offers a retry when loading fails', async () => {
  const server = createDefaultApiServer();
  server.refuse('get', '/notifications');
  await renderApp('/inbox', { server });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  addNotificationRoutes(server, [buildMessage()]);

  await userEvent.press(retryButton);

  expect(await findRow()).toBeVisible();
});

it('offers the notification permission to a user who was never asked', async () => {
  const permissions = { notifications: { status: 'undetermined', canAskAgain: true } };
  const { services } = await renderApp('/inbox', { permissions });

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect((await services.permissions.getSnapshot()).notifications.status).toBe('granted');
});

it.each([
  { status: 'granted', canAskAgain: true },
  { status: 'denied', canAskAgain: false },
])('does not offer the notification permission in the state %j', async (notifications) => {
  await renderApp('/inbox', { permissions: { notifications } });

  await screen.findByText('No notifications yet');

  expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
});
