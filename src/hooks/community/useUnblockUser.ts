import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unblockUser, type Member } from '../../api/community';
import { useLocale } from '../useLocale';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { COMMUNITY_KEY } from './queryCache';

export function useUnblockUser(member: Member): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useRuntime();
  const { community } = useLocale();
  const { showSuccess, showError } = useToast();
  return useMutation({
    mutationFn: () => unblockUser(api, member.id),
    onSuccess: () => {
      showSuccess(community.blocks.unblocked(member.nickname));
      return queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY });
    },
    onError: (error) => showError(error),
  });
}
