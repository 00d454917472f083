import { REQUEST_TIMEOUT_MS, type ApiClient } from './client';
import { hasErrorCode } from './errors';
import type { Page, Schemas } from './types';

export type Post = Schemas['PostResponse'];
export type Comment = Schemas['CommentResponse'];
export type Content = Post | Comment;
export type Photo = Schemas['PhotoResponse'];
export type Topic = Schemas['Topic'];
export type ReportReason = Schemas['ReportReason'];
export type Member = Schemas['Member'];
export type Block = Schemas['BlockResponse'];
export type Allowances = Schemas['CommunityAllowances'];

export type NewPost = Omit<Schemas['Body_create_post'], 'photos'> & { photos: Blob[] };

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_PHOTO_COUNT = 4;

export function isPost(content: Content): content is Post {
  return 'topic' in content;
}

/** The content was deleted or hidden, or its author is blocked. */
export function isContentUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'content_not_found');
}

export function fetchPosts(
  api: ApiClient,
  query: { topic?: Topic; cursor?: string },
): Promise<Page<Post>> {
  return api.get('/posts', { query });
}

export function fetchPost(api: ApiClient, id: string): Promise<Post> {
  return api.get('/posts/{id}', { path: { id } });
}

/** `onProgress` receives the uploaded fraction, from 0 to 1. */
export function createPost(
  api: ApiClient,
  { photos, ...fields }: NewPost,
  onProgress: (progress: number) => void,
): Promise<Post> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  for (const photo of photos) body.append('photos', photo);
  return api.post('/posts', {
    body,
    timeoutMs: REQUEST_TIMEOUT_MS * (1 + photos.length),
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
}

export function setPostLike(api: ApiClient, id: string, isLiked: boolean): Promise<void> {
  const request = { path: { id } };
  return isLiked ? api.put('/posts/{id}/like', request) : api.delete('/posts/{id}/like', request);
}

export function fetchComments(api: ApiClient, id: string, cursor?: string): Promise<Page<Comment>> {
  return api.get('/posts/{id}/comments', { path: { id }, query: { cursor } });
}

export function createComment(
  api: ApiClient,
  postId: string,
  body: Schemas['CommentCreate'],
): Promise<Comment> {
  return api.post('/posts/{id}/comments', { path: { id: postId }, body });
}

export function deleteContent(api: ApiClient, content: Content): Promise<void> {
  const path = isPost(content) ? '/posts/{id}' : '/comments/{id}';
  return api.delete(path, { path: { id: content.id } });
}

export function reportContent(
  api: ApiClient,
  content: Content,
  reason: ReportReason,
): Promise<void> {
  const path = isPost(content) ? '/posts/{id}/reports' : '/comments/{id}/reports';
  return api.post(path, { path: { id: content.id }, body: { reason } });
}

export function fetchAllowances(api: ApiClient): Promise<Allowances> {
  return api.get('/community/allowances');
}

export function fetchBlocks(api: ApiClient, cursor?: string): Promise<Page<Block>> {
  return api.get('/blocks', { query: { cursor } });
}

export function blockUser(api: ApiClient, id: string): Promise<void> {
  return api.put('/blocks/{id}', { path: { id } });
}

export function unblockUser(api: ApiClient, id: string): Promise<void> {
  return api.delete('/blocks/{id}', { path: { id } });
}
