import { screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer, Refusal } from '../../test/apiServer';
import { buildComment, buildPost, OWN_CONTENT } from '../../test/apiServer/routes/community';
import { advanceTime, renderApp } from '../../test/renderApp';
import { durationMs } from '../theme';

function createPostServer({ post = buildPost(), comments = [] } = {}) {
  const server = createDefaultApiServer();
  server.handle('get', '/posts/{id}', () => post);
  server.handle('get', '/posts/{id}/comments', () => ({ items: comments, nextCursor: null }));
  return server;
}

function openPost(server = createPostServer()) {
  return renderApp('/posts/post-1', { server });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  // React renders between steps, and each render can start the next animation of a sheet.
  for (let step = 0; step < 4; step++) await advanceTime(durationMs.long);
}

async function writeComment(body = 'Thanks!') {
  await userEvent.paste(await screen.findByLabelText('Comment'), body);
}

it('lists comments from oldest to newest, with earlier pages on request', async () => {
  const [third, second, first] = [3, 2, 1].map((number) =>
    buildComment({ id: `comment-${number}`, body: `Reply ${number}` }),
  );
  const server = createPostServer();
  server.handle('get', '/posts/{id}/comments', ({ query }) =>
    query.cursor
      ? { items: [first], nextCursor: null }
      : { items: [third, second], nextCursor: 'earlier' },
  );
  await openPost(server);

  await pressButton('Show earlier comments');

  const bodies = screen.getAllByText(/^Reply/).map((element) => element.props.children);
  expect(bodies).toEqual(['Reply 1', 'Reply 2', 'Reply 3']);
});

it('shows a sent comment and its points, and empties the composer', async () => {
  const server = createPostServer();
  await openPost(server);
  await writeComment();
  server.handle('get', '/posts/{id}/comments', () => ({
    items: server
      .listRequests('post', '/posts/{id}/comments')
      .map(({ body }) => buildComment(body)),
    nextCursor: null,
  }));

  await pressButton('Send comment');

  expect(screen.getByText('Thanks!')).toBeVisible();
  expect(screen.getByText('Comment added · +2 P')).toBeVisible();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
});

it('keeps a refused comment in the composer', async () => {
  const server = createPostServer();
  server.refuse('post', '/posts/{id}/comments');
  await openPost(server);
  await writeComment();

  await pressButton('Send comment');

  expect(screen.getByText('The server failed.')).toBeVisible();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Thanks!');
});

it('explains why a comment over 500 characters cannot be sent', async () => {
  await openPost();

  await writeComment('a'.repeat(501));

  expect(screen.getByText('A comment can have 500 characters. This one has 501.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

it.each([
  ['Report or block', /Report post/, '/posts/{id}/reports', 'post-1'],
  ['Comment options', /Report comment/, '/comments/{id}/reports', 'comment-1'],
])('sends a report with its reason from "%s"', async (menu, action, path, id) => {
  const { server } = await openPost(createPostServer({ comments: [buildComment()] }));
  await pressButton(menu);
  await pressButton(action);

  await userEvent.press(screen.getByRole('radio', { name: /Spam or advertising/ }));
  await pressButton('Send report');

  expect(server.listRequests('post', path)).toMatchObject([
    { path: { id }, body: { reason: 'spam' } },
  ]);
});

it('leaves the post after blocking its author', async () => {
  const { server, getPathname } = await openPost();
  await pressButton('Report or block');
  await pressButton(/Block Haneul/);

  await pressButton('Block');

  expect(server.listRequests('put', '/blocks/{id}')).toMatchObject([{ path: { id: 'user-2' } }]);
  expect(getPathname()).toBe('/');
});

it('stays on the post after blocking a commenter', async () => {
  const { server, getPathname } = await openPost(createPostServer({ comments: [buildComment()] }));
  await pressButton('Comment options');
  await pressButton(/Block Minjun/);

  await pressButton('Block');

  expect(server.listRequests('put', '/blocks/{id}')).toMatchObject([{ path: { id: 'user-3' } }]);
  expect(getPathname()).toBe('/posts/post-1');
});

it('names the points that deleting a post takes back', async () => {
  await openPost(createPostServer({ post: buildPost(OWN_CONTENT) }));

  await pressButton('Delete post');

  expect(screen.getByText(/The 10 P it earned will be taken back/)).toBeVisible();
});

it.each([
  ['Delete post', '/posts/{id}', 'post-1'],
  ['Delete comment', '/comments/{id}', 'comment-1'],
])('deletes after "%s" is confirmed', async (action, path, id) => {
  const { server } = await openPost(
    createPostServer({ post: buildPost(OWN_CONTENT), comments: [buildComment(OWN_CONTENT)] }),
  );
  await pressButton(action);

  await pressButton('Delete');

  expect(server.listRequests('delete', path)).toMatchObject([{ path: { id } }]);
});

it('says that a hidden post is unavailable', async () => {
  const server = createPostServer();
  server.refuse('get', '/posts/{id}', new Refusal(404, 'content_not_found', 'Gone.'));

  await openPost(server);

  expect(await screen.findByText('This post is no longer available')).toBeVisible();
  expect(screen.queryByLabelText('Comment')).toBeNull();
});

it('opens the viewer at the pressed photo', async () => {
  const photos = ['/a', '/b'].map((url) => ({ url, thumbnailUrl: `${url}/thumbnail` }));
  await openPost(createPostServer({ post: buildPost({ photos }) }));

  await pressButton('Photo 2 of 2');

  expect(screen.getByText('2 / 2')).toBeVisible();
});
