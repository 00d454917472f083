import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAtom } from 'jotai';

import { verifySmsCode } from '../../api/auth';
import { inviteCodeAtom } from '../../state/signIn';
import { useShowInviteResult } from '../invite/useShowInviteResult';
import { CURRENT_USER_KEY } from '../useCurrentUser';
import { useRuntime } from '../useRuntime';

export function useVerifyCode(phone: string): UseMutationResult<void, Error, string> {
  const { api, session, queryClient, clearAccountData } = useRuntime();
  const [inviteCode, setInviteCode] = useAtom(inviteCodeAtom);
  const showInviteResult = useShowInviteResult();
  return useMutation({
    mutationFn: async (code) => {
      const { token, user, inviteResult } = await verifySmsCode(api, {
        phone,
        code,
        inviteCode: inviteCode.trim() || undefined,
      });
      // After a keychain read error no sign-out has removed the previous account's data.
      clearAccountData();
      queryClient.setQueryData(CURRENT_USER_KEY, user);
      await session.signIn({ token, userId: user.id });
      setInviteCode('');
      if (inviteResult) showInviteResult(inviteResult);
    },
  });
}
