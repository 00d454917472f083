import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateNickname, type User } from '../../api/users';
import { CURRENT_USER_KEY } from '../useCurrentUser';
import { useRuntime } from '../useRuntime';

export function useUpdateNickname(): UseMutationResult<User, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (nickname) => updateNickname(api, nickname),
    onSuccess: (user) => {
      queryClient.setQueryData(CURRENT_USER_KEY, user);
      // The nickname is also part of Home and of the user's posts and comments.
      void queryClient.invalidateQueries();
    },
  });
}
