import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount } from '../../api/users';
import { useRuntime } from '../useRuntime';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, tracker } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      await deleteAccount(api);
      await tracker.clearLocalData();
    },
  });
}
