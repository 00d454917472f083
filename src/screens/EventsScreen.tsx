import { EventCard, EVENT_CARD_HEIGHT } from '../components/events/EventCard';
import { EventNewsOffer } from '../components/events/EventNewsOffer';
import { EmptyState, PagedList, Screen } from '../components/ui';
import { useEvents } from '../hooks/events/useEvents';
import { useLocale } from '../hooks/useLocale';
import { listPagedItems } from '../hooks/usePagedQuery';

export function EventsScreen() {
  const { events } = useLocale();
  const query = useEvents();
  return (
    <Screen title={events.title}>
      <PagedList
        query={query}
        data={listPagedItems(query.data)}
        renderItem={({ item }) => <EventCard event={item} />}
        ListFooterComponent={query.data && <EventNewsOffer />}
        emptyState={
          <EmptyState icon="flag-outline" title={events.emptyTitle} message={events.emptyMessage} />
        }
        skeletonHeights={Array(4).fill(EVENT_CARD_HEIGHT)}
      />
    </Screen>
  );
}
