import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { buildAllowances, buildPost } from '../../test/apiServer/routes/community';
import { advanceTime, renderApp } from '../../test/renderApp';

function createFeedServer(posts = [buildPost()]) {
  const server = createDefaultApiServer();
  server.handle('get', '/posts', ({ query }) => ({
    items: posts.filter((post) => !query.topic || post.topic === query.topic),
    nextCursor: null,
  }));
  return server;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('invites the first post in an empty feed', async () => {
  await renderApp('/community');

  expect(await screen.findByText('No posts here yet')).toBeVisible();
});

it('shows only the posts of the chosen topic', async () => {
  const ecoPost = buildPost({ id: 'post-2', topic: 'eco', body: 'Cycled to work.' });
  await renderApp('/community', { server: createFeedServer([buildPost(), ecoPost]) });

  await userEvent.press(await screen.findByRole('radio', { name: 'Eco' }));

  expect(await screen.findByText('Cycled to work.')).toBeVisible();
  expect(screen.queryByText('Quiet roads today.')).toBeNull();
});

it('loads the next page at the end of the list', async () => {
  const server = createDefaultApiServer();
  server.handle('get', '/posts', ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [buildPost({ id: 'post-2', body: 'An older post.' })], nextCursor: null }
      : { items: [buildPost()], nextCursor: 'page-2' },
  );
  await renderApp('/community', { server });

  fireEvent(await screen.findByText('Quiet roads today.'), 'endReached');

  expect(await screen.findByText('An older post.')).toBeVisible();
});

it('offers 10 P while a post would earn them', async () => {
  await renderApp('/community');

  expect(await screen.findByRole('button', { name: 'Post · +10 P' })).toBeVisible();
});

it('offers no points after the daily cap', async () => {
  const server = createDefaultApiServer();
  server.handle('get', '/community/allowances', () =>
    buildAllowances({ post: { nextPoints: 0, remainingCount: 0, dailyLimit: 3 } }),
  );

  await renderApp('/community', { server });
  await screen.findByText('No posts here yet');

  expect(screen.getByRole('button', { name: 'Post' })).toBeVisible();
});

it('shows a like before the server answers', async () => {
  const server = createFeedServer();
  server.handle('put', '/posts/{id}/like', () => new Promise(() => {}));
  await renderApp('/community', { server });

  await pressButton('Like, 24 likes');

  expect(await screen.findByRole('button', { name: 'Unlike, 25 likes' })).toBeVisible();
});

it('keeps a like that the server accepted', async () => {
  await renderApp('/community', { server: createFeedServer() });

  await pressButton('Like, 24 likes');
  await advanceTime(1_000);

  expect(screen.getByRole('button', { name: 'Unlike, 25 likes' })).toBeVisible();
});

it('rolls back a like that the server refused', async () => {
  const server = createFeedServer();
  server.refuse('put', '/posts/{id}/like');
  await renderApp('/community', { server });

  await pressButton('Like, 24 likes');
  await advanceTime(1_000);

  expect(screen.getByText('The server failed.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Like, 24 likes' })).toBeVisible();
});

it('sends an unlike only after the pending like', async () => {
  const server = createFeedServer();
  server.handle('put', '/posts/{id}/like', () => new Promise((done) => setTimeout(done, 5_000)));
  await renderApp('/community', { server });
  await pressButton('Like, 24 likes');

  await pressButton('Unlike, 25 likes');
  expect(server.listRequests('delete', '/posts/{id}/like')).toHaveLength(0);
  await advanceTime(6_000);

  expect(server.listRequests('delete', '/posts/{id}/like')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Like, 24 likes' })).toBeVisible();
});

it("opens a post from the feed's copy while offline", async () => {
  const { services } = await renderApp('/community', { server: createFeedServer() });
  const preview = await screen.findByText('Quiet roads today.');
  jest.spyOn(services.connectivity, 'isOnline').mockReturnValue(false);

  await userEvent.press(preview);

  expect(await screen.findByText('Comments · 0')).toBeVisible();
  expect(screen.getByText('Quiet roads today.')).toBeVisible();
});
