import { useRouter } from 'expo-router';

import { TicketCard } from '../components/support/TicketCard';
import { EmptyState, PagedList, Screen } from '../components/ui';
import { useTickets } from '../hooks/support/useTickets';
import { useLocale } from '../hooks/useLocale';
import { listPagedItems } from '../hooks/usePagedQuery';

const TICKET_CARD_HEIGHT = 116;

export function TicketsScreen() {
  const { support } = useLocale();
  const router = useRouter();
  const ticketsQuery = useTickets();
  return (
    <Screen title={support.myRequests}>
      <PagedList
        query={ticketsQuery}
        data={listPagedItems(ticketsQuery.data)}
        renderItem={({ item }) => (
          <TicketCard ticket={item} onPress={() => router.push(`/support/${item.id}`)} />
        )}
        skeletonHeights={[TICKET_CARD_HEIGHT, TICKET_CARD_HEIGHT]}
        emptyState={
          <EmptyState
            icon="mail-open-outline"
            title={support.noRequests}
            message={support.noRequestsHint}
            action={{ label: support.contact, onPress: () => router.dismissTo('/support') }}
          />
        }
      />
    </Screen>
  );
}
