import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount, fetchCurrentUser } from '../../api/users';
import { isDeletionRequestedAtom } from '../../state/account';
import { useRuntime } from '../useRuntime';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, store } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      // Proves that the session is valid, so that an expired one is not taken for a deletion.
      await fetchCurrentUser(api);
      store.set(isDeletionRequestedAtom, true);
      await deleteAccount(api);
    },
  });
}
