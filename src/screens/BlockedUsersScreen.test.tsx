import { screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { renderApp } from '../../test/renderApp';

function createBlocksServer() {
  const server = createDefaultApiServer();
  let items = [
    { blockedUser: { id: 'user-2', nickname: 'Haneul' }, createdAt: '2027-01-10T00:00:00Z' },
  ];
  server.handle('get', '/blocks', () => ({ items, nextCursor: null }));
  server.handle('delete', '/blocks/{id}', ({ path }) => {
    items = items.filter((block) => block.blockedUser.id !== path.id);
  });
  return server;
}

it('removes an unblocked user from the list', async () => {
  await renderApp('/settings/blocked', { server: createBlocksServer() });

  await userEvent.press(await screen.findByRole('button', { name: 'Unblock Haneul' }));

  expect(await screen.findByText("You haven't blocked anyone")).toBeVisible();
});

it('keeps the user listed when unblocking fails', async () => {
  const server = createBlocksServer();
  server.refuse('delete', '/blocks/{id}');
  await renderApp('/settings/blocked', { server });

  await userEvent.press(await screen.findByRole('button', { name: 'Unblock Haneul' }));

  expect(await screen.findByText('The server failed.')).toBeVisible();
  expect(screen.getByText('Haneul')).toBeVisible();
});
