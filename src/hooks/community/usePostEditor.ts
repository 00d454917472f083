import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useAtom } from 'jotai';
import { useState } from 'react';

import { createPost, MAX_POST_LENGTH, type Topic } from '../../api/community';
import {
  EMPTY_POST_DRAFT,
  feedViewAtom,
  postDraftAtom,
  type PostDraft,
} from '../../state/community';
import { countCharacters } from '../../utils/countCharacters';
import { useLocale } from '../useLocale';
import { useRuntime } from '../useRuntime';
import { useAnnouncePublished } from './useAnnouncePublished';

export interface PostEditor {
  draft: PostDraft;
  topic: Topic;
  updateDraft(changes: Partial<PostDraft>): void;
  updatePhotos(update: (photoUris: string[]) => string[]): void;
  discardDraft(): void;
  canPublish: boolean;
  publish(): void;
  isPublishing: boolean;
  /** From 0 to 1. */
  uploadProgress: number;
  error: Error | null;
}

export function usePostEditor(): PostEditor {
  const { api, services, store } = useRuntime();
  const { community } = useLocale();
  const router = useRouter();
  const announcePublished = useAnnouncePublished();
  const [draft, setDraft] = useAtom(postDraftAtom);
  const [feedView, setFeedView] = useAtom(feedViewAtom);
  const [uploadProgress, setUploadProgress] = useState(0);
  const topic = draft.topic ?? (feedView.topic === 'all' ? 'general' : feedView.topic);

  const mutation = useMutation({
    mutationFn: async ({ photoUris, ...fields }: Required<PostDraft>) => {
      const photos = await Promise.all(photoUris.map(services.photoPicker.createFormPart));
      return createPost(api, { ...fields, photos }, setUploadProgress);
    },
    onSuccess: (post) => {
      // The user can leave during the upload, return and edit the draft.
      if (store.get(postDraftAtom).id === post.id) setDraft(EMPTY_POST_DRAFT);
      const feedTopic = feedView.topic === post.topic ? post.topic : 'all';
      setFeedView({ topic: feedTopic, publishedPostId: post.id });
      announcePublished(community.editor.published, post);
    },
  });

  function updateDraft(changes: Partial<PostDraft>): void {
    setDraft({ ...store.get(postDraftAtom), ...changes, id: undefined });
  }

  function publish(): void {
    const sentDraft = { ...draft, topic, id: draft.id ?? randomUUID() };
    setDraft(sentDraft);
    setUploadProgress(0);
    mutation.mutate(sentDraft, { onSuccess: () => router.dismissTo('/community') });
  }

  const characterCount = countCharacters(draft.body);
  return {
    draft,
    topic,
    updateDraft,
    updatePhotos: (update) =>
      updateDraft({ photoUris: update(store.get(postDraftAtom).photoUris) }),
    discardDraft: () => {
      setDraft(EMPTY_POST_DRAFT);
      mutation.reset();
    },
    canPublish: characterCount > 0 && characterCount <= MAX_POST_LENGTH,
    publish,
    isPublishing: mutation.isPending,
    uploadProgress,
    error: mutation.error,
  };
}
