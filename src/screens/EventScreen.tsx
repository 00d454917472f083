import { useLocalSearchParams } from 'expo-router';

import { ClaimButton } from '../components/events/ClaimButton';
import { EventDetails } from '../components/events/EventDetails';
import { QueryView, Screen, ScrollContent } from '../components/ui';
import { useEvent } from '../hooks/events/useEvents';
import { useLocale } from '../hooks/useLocale';

export function EventScreen() {
  const { events } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEvent(id);
  return (
    <Screen title={events.detailTitle} footer={query.data && <ClaimButton event={query.data} />}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} skeletonHeights={[280, 120, 156]}>
          {(event) => <EventDetails event={event} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
