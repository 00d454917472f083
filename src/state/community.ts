import { atom } from 'jotai';

import type { Topic } from '../api/community';
import type { Draft } from './draft';
import { createStoredAtom } from './storedAtoms';

export type FeedTopic = Topic | 'all';

export interface PostDraft extends Draft {
  /** Unset until the user chooses one. */
  topic?: Topic;
  photoUris: string[];
}

export const EMPTY_POST_DRAFT: PostDraft = { body: '', photoUris: [] };

export const postDraftAtom = createStoredAtom('account', 'postDraft', EMPTY_POST_DRAFT);

/** Keyed by post id. */
export const commentDraftsAtom = createStoredAtom<Record<string, Draft>>(
  'account',
  'commentDrafts',
  {},
);

/** Any change scrolls the feed to its top, where a newly published post is. */
export const feedViewAtom = atom<{ topic: FeedTopic; publishedPostId?: string }>({ topic: 'all' });
