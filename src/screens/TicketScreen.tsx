import { useLocalSearchParams } from 'expo-router';

import { DiagnosticsCard } from '../components/support/DiagnosticsCard';
import { ReplyCard } from '../components/support/ReplyCard';
import { TicketCard } from '../components/support/TicketCard';
import { Notice, QueryView, Screen, ScrollContent } from '../components/ui';
import { useTicket } from '../hooks/support/useTickets';
import { useLocale } from '../hooks/useLocale';

const SKELETON_HEIGHTS = [116, 96, 300];

export function TicketScreen() {
  const { support } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const ticketQuery = useTicket(id);
  return (
    <Screen title={support.request}>
      <ScrollContent onRefresh={ticketQuery.refetch}>
        <QueryView query={ticketQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(ticket) => (
            <>
              <TicketCard ticket={ticket} />
              {ticket.replies.map((reply) => (
                <ReplyCard key={reply.id} reply={reply} />
              ))}
              {ticket.status === 'open' && (
                <Notice
                  icon="time-outline"
                  title={support.awaitingReply}
                  message={support.awaitingReplyHint}
                />
              )}
              <DiagnosticsCard diagnostics={ticket.diagnostics} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
