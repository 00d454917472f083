import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useAtom } from 'jotai';
import { useState } from 'react';

import { createTicket, type Diagnostics } from '../../api/support';
import { supportDraftAtom } from '../../state/support';
import { useLocale } from '../useLocale';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { TICKETS_KEY } from './useTickets';

interface TicketForm {
  description: string;
  setDescription(description: string): void;
  isSubmitting: boolean;
  error: Error | null;
  submit(diagnostics: Diagnostics): void;
}

export function useTicketForm(): TicketForm {
  const { api, queryClient } = useRuntime();
  const { support } = useLocale();
  const { showSuccess } = useToast();
  const router = useRouter();
  const [description, setDraft] = useAtom(supportDraftAtom);
  // One id per text, so that sending the same text again creates no second ticket.
  const [id, setId] = useState(randomUUID);

  const mutation = useMutation({
    mutationFn: (diagnostics: Diagnostics) =>
      createTicket(api, { id, body: description, diagnostics }),
    onSuccess: () => {
      setDraft('');
      void queryClient.invalidateQueries({ queryKey: TICKETS_KEY });
      showSuccess(support.sent);
    },
  });

  return {
    description,
    setDescription(text) {
      setDraft(text);
      setId(randomUUID());
    },
    isSubmitting: mutation.isPending,
    error: mutation.error,
    submit: (diagnostics) =>
      mutation.mutate(diagnostics, {
        onSuccess: (ticket) => router.replace(`/support/${ticket.id}`),
      }),
  };
}
