import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useAtom } from 'jotai';

import { createTicket, type Diagnostics, type NewTicket } from '../../api/support';
import { EMPTY_DRAFT } from '../../state/draft';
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
  const { api, queryClient, store } = useRuntime();
  const { support } = useLocale();
  const { showSuccess } = useToast();
  const router = useRouter();
  const [draft, setDraft] = useAtom(supportDraftAtom);

  const mutation = useMutation({
    mutationFn: (newTicket: NewTicket) => createTicket(api, newTicket),
    onSuccess: (ticket) => {
      // What was typed while the request ran must be kept.
      if (store.get(supportDraftAtom).id === ticket.id) setDraft(EMPTY_DRAFT);
      void queryClient.invalidateQueries({ queryKey: TICKETS_KEY });
      showSuccess(support.sent);
    },
  });

  function submit(diagnostics: Diagnostics): void {
    const sentDraft = { ...draft, id: draft.id ?? randomUUID() };
    setDraft(sentDraft);
    mutation.mutate(
      { ...sentDraft, diagnostics },
      { onSuccess: (ticket) => router.replace(`/support/${ticket.id}`) },
    );
  }

  return {
    description: draft.body,
    setDescription: (body) => setDraft({ body }),
    isSubmitting: mutation.isPending,
    error: mutation.error,
    submit,
  };
}
