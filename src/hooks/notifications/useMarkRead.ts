import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { INBOX_KEY, markAllMessagesRead, markMessageRead } from '../../api/notifications';
import { useRuntime } from '../useRuntime';

/** Marks the message with the given id as read, or every message if it is undefined. */
export function useMarkRead(): UseMutationResult<void, Error, string | undefined> {
  const { api, queryClient, services } = useRuntime();
  return useMutation({
    mutationFn: async (messageId) => {
      await (messageId ? markMessageRead(api, messageId) : markAllMessagesRead(api));
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: INBOX_KEY }),
        services.notificationCenter.dismiss(messageId),
      ]);
    },
  });
}
