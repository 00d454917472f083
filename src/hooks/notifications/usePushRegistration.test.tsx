import { act, screen } from '@testing-library/react-native';

import { addNotificationRoutes, buildMessage } from '../../../test/apiServer/routes/notifications';
import { mockAppState } from '../../../test/appState';
import { advanceTime, renderApp } from '../../../test/renderApp';

const CLOSED = 3;
let setAppState;

function listOpenSockets(server) {
  return server.sockets.filter(
    ({ path, readyState }) => path === '/notifications/socket' && readyState !== CLOSED,
  );
}

async function changeAppState(state) {
  act(() => setAppState(state));
  await advanceTime(0);
}

beforeEach(() => {
  setAppState = mockAppState();
});

it('opens no socket when notifications are refused', async () => {
  const notifications = { status: 'denied', canAskAgain: false };

  const { server } = await renderApp('/inbox', { permissions: { notifications } });

  expect(listOpenSockets(server)).toEqual([]);
});

it('closes the socket in the background', async () => {
  const { server } = await renderApp('/inbox');

  await changeAppState('background');

  expect(listOpenSockets(server)).toEqual([]);
});

it('shows a missed message on return to the foreground', async () => {
  const { server, services } = await renderApp('/inbox');
  await changeAppState('background');

  await changeAppState('active');
  listOpenSockets(server)[0].deliver({ items: [buildMessage()] });
  await advanceTime(0);

  expect(services.notificationCenter.getShownMessages()).toEqual([buildMessage()]);
});

it('adds a pushed message to the open inbox', async () => {
  const { server } = await renderApp('/inbox');
  await screen.findByText('No notifications yet');
  addNotificationRoutes(server, [buildMessage()]);

  listOpenSockets(server)[0].deliver({ items: [buildMessage()] });

  expect(await screen.findByText('A friend joined Gilmoa')).toBeVisible();
});

it('closes the socket at sign-out', async () => {
  const { server, runtime } = await renderApp('/inbox');

  await act(() => runtime.session.signOut());

  expect(listOpenSockets(server)).toEqual([]);
});
