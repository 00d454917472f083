import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  blockUser,
  deleteContent,
  isPost,
  reportContent,
  type Content,
  type Post,
  type ReportReason,
} from '../../api/community';
import { useGoBack } from '../useGoBack';
import { useLocale } from '../useLocale';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { COMMUNITY_KEY, removeFeedPosts } from './queryCache';

type SheetName = 'menu' | 'report' | 'block' | 'delete';
type NextStep = SheetName | 'leaveScreen';

export interface ContentActions {
  /** Kept after its sheet closes, so that the sheet's text stays during the animation. */
  content: Content | null;
  visibleSheet: SheetName | null;
  open(content: Content): void;
  close(nextStep?: NextStep): void;
  /** Takes the next step once the closing animation has ended. */
  handleClosed(): void;
  report: UseMutationResult<void, Error, { content: Content; reason: ReportReason }>;
  block: UseMutationResult<void, Error, Content>;
  deletion: UseMutationResult<void, Error, Content>;
}

/** Reporting, blocking and deleting on the screen of `post`, for it and for its comments. */
export function useContentActions(post: Post | undefined): ContentActions {
  const { api, queryClient } = useRuntime();
  const { actions: text } = useLocale().community;
  const { showSuccess } = useToast();
  const goBack = useGoBack();
  const [content, setContent] = useState<Content | null>(null);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const [nextStep, setNextStep] = useState<NextStep>();

  function close(step?: NextStep): void {
    setVisibleSheet(null);
    setNextStep(step);
  }

  const report: ContentActions['report'] = useMutation({
    mutationFn: (request) => reportContent(api, request.content, request.reason),
    onSuccess: () => {
      showSuccess(text.reported);
      close();
    },
  });

  const block: ContentActions['block'] = useMutation({
    mutationFn: ({ author }) => blockUser(api, author.id),
    onSuccess: (_, { author }) => {
      showSuccess(text.blocked(author.nickname));
      removeFeedPosts(queryClient, (feedPost) => feedPost.author.id === author.id);
      void queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY });
      close(author.id === post?.author.id ? 'leaveScreen' : undefined);
    },
  });

  const deletion: ContentActions['deletion'] = useMutation({
    mutationFn: (target) => deleteContent(api, target),
    onSuccess: (_, target) => {
      showSuccess(text.deleted);
      removeFeedPosts(queryClient, (feedPost) => feedPost.id === target.id);
      void queryClient.invalidateQueries();
      close(isPost(target) ? 'leaveScreen' : undefined);
    },
  });

  function open(target: Content): void {
    for (const mutation of [report, block, deletion]) mutation.reset();
    setContent(target);
    setVisibleSheet(target.isOwn ? 'delete' : 'menu');
  }

  function handleClosed(): void {
    setNextStep(undefined);
    if (nextStep === 'leaveScreen') goBack();
    else if (nextStep) setVisibleSheet(nextStep);
  }

  return { content, visibleSheet, open, close, handleClosed, report, block, deletion };
}
