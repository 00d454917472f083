import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';

import { requestSmsCode } from '../../api/auth';
import { codeRequestAtom } from '../../state/signIn';
import { SECOND_MS } from '../../utils/time';
import { useRuntime } from '../useRuntime';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { api, services } = useRuntime();
  const setCodeRequest = useSetAtom(codeRequestAtom);
  return useMutation({
    mutationFn: async (phone) => {
      const { expiresInS, resendInS } = await requestSmsCode(api, phone);
      const nowMs = services.clock.now();
      setCodeRequest({
        phone,
        expiresAtMs: nowMs + expiresInS * SECOND_MS,
        resendAtMs: nowMs + resendInS * SECOND_MS,
      });
    },
  });
}
