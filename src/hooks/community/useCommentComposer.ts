import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAtomValue } from 'jotai';

import { createComment, MAX_COMMENT_LENGTH } from '../../api/community';
import { commentDraftsAtom } from '../../state/community';
import { EMPTY_DRAFT, type Draft } from '../../state/draft';
import { countCharacters } from '../../utils/countCharacters';
import { useLocale } from '../useLocale';
import { useRuntime } from '../useRuntime';
import { useAnnouncePublished } from './useAnnouncePublished';

interface CommentComposerState {
  body: string;
  setBody(body: string): void;
  characterCount: number;
  canSend: boolean;
  send(): void;
  isSending: boolean;
  error: Error | null;
}

export function useCommentComposer(postId: string, onSent: () => void): CommentComposerState {
  const { api, store } = useRuntime();
  const { community } = useLocale();
  const announcePublished = useAnnouncePublished();
  const draft = useAtomValue(commentDraftsAtom)[postId] ?? EMPTY_DRAFT;

  function saveDraft(newDraft: Draft): void {
    const drafts = { ...store.get(commentDraftsAtom), [postId]: newDraft };
    if (newDraft.body === '') delete drafts[postId];
    store.set(commentDraftsAtom, drafts);
  }

  const mutation = useMutation({
    mutationFn: (sentDraft: Required<Draft>) => createComment(api, postId, sentDraft),
    onSuccess: (comment) => {
      // The field stays editable while the request runs, and what was typed since must be kept.
      if (store.get(commentDraftsAtom)[postId]?.id === comment.id) saveDraft(EMPTY_DRAFT);
      onSent();
      announcePublished(community.comments.published, comment);
    },
  });

  function send(): void {
    const sentDraft = { ...draft, id: draft.id ?? randomUUID() };
    saveDraft(sentDraft);
    mutation.mutate(sentDraft);
  }

  const characterCount = countCharacters(draft.body);
  return {
    body: draft.body,
    setBody: (body) => saveDraft({ body }),
    characterCount,
    canSend: characterCount > 0 && characterCount <= MAX_COMMENT_LENGTH,
    send,
    isSending: mutation.isPending,
    error: mutation.error,
  };
}
