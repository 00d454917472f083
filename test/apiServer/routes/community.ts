import type { Allowances, Comment, Post } from '../../../src/api/community';
import type { ApiServer } from '../createApiServer';

export const OWN_CONTENT = { author: { id: 'user-1', nickname: 'Jiwoo' }, isOwn: true };

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    author: { id: 'user-2', nickname: 'Haneul' },
    isOwn: false,
    topic: 'driving',
    body: 'Quiet roads today.',
    photos: [],
    likeCount: 24,
    commentCount: 0,
    isLiked: false,
    pointsAwarded: 10,
    createdAt: '2027-01-11T00:48:00Z',
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: 'comment-1',
    postId: 'post-1',
    author: { id: 'user-3', nickname: 'Minjun' },
    isOwn: false,
    body: 'Same here.',
    pointsAwarded: 2,
    createdAt: '2027-01-11T00:55:00Z',
    ...overrides,
  };
}

export function buildAllowances(overrides: Partial<Allowances> = {}): Allowances {
  return {
    post: { nextPoints: 10, remainingCount: 3, dailyLimit: 3 },
    comment: { nextPoints: 2, remainingCount: 10, dailyLimit: 10 },
    ...overrides,
  };
}

export function addCommunityRoutes(server: ApiServer): void {
  const getEmptyPage = () => ({ items: [], nextCursor: null });
  server.handle('get', '/posts', getEmptyPage);
  server.handle('post', '/posts', ({ body }) =>
    buildPost({ ...OWN_CONTENT, id: String(body.get('id')) }),
  );
  server.handle('get', '/posts/{id}', ({ path }) => buildPost(path));
  server.handle('delete', '/posts/{id}', () => {});
  server.handle('put', '/posts/{id}/like', () => {});
  server.handle('delete', '/posts/{id}/like', () => {});
  server.handle('post', '/posts/{id}/reports', () => {});
  server.handle('get', '/posts/{id}/comments', getEmptyPage);
  server.handle('post', '/posts/{id}/comments', ({ body }) =>
    buildComment({ ...OWN_CONTENT, ...body }),
  );
  server.handle('delete', '/comments/{id}', () => {});
  server.handle('post', '/comments/{id}/reports', () => {});
  server.handle('get', '/community/allowances', () => buildAllowances());
  server.handle('get', '/blocks', getEmptyPage);
  server.handle('put', '/blocks/{id}', () => {});
  server.handle('delete', '/blocks/{id}', () => {});
}
