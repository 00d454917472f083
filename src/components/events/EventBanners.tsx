import { router } from 'expo-router';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useEvents } from '../../hooks/events/useEvents';
import { useLocale } from '../../hooks/useLocale';
import { listPagedItems } from '../../hooks/usePagedQuery';
import { sizes, spacing } from '../../theme';
import { Button, Column, SectionHeader, Skeleton } from '../ui';
import { EVENT_CARD_HEIGHT, EventCard } from './EventCard';

// The visible part of the next banner, which shows that the row scrolls.
const NEXT_BANNER_PREVIEW_WIDTH = spacing.xxl;

/** The Events section of Home. Renders nothing when there is no event to show. */
export function EventBanners() {
  const { events } = useLocale();
  const query = useEvents();
  const fullWidth = useWindowDimensions().width - 2 * sizes.screenPadding;
  const banners = listPagedItems(query.data).filter((event) => event.status !== 'ended');
  const width = banners.length === 1 ? fullWidth : fullWidth - NEXT_BANNER_PREVIEW_WIDTH;

  if (!query.isPending && banners.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionHeader
        title={events.title}
        trailing={
          <Button
            label={events.seeAll}
            variant="link"
            isCompact
            onPress={() => router.push('/events')}
            style={styles.seeAll}
          />
        }
      />
      {query.isPending ? (
        <Skeleton heights={[EVENT_CARD_HEIGHT]} />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={width + spacing.md}
          decelerationRate="fast"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {banners.map((event) => (
            <EventCard key={event.id} event={event} style={{ width }} />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  seeAll: { marginRight: -spacing.md },
  scrollView: { flexGrow: 0, marginHorizontal: -sizes.screenPadding },
  content: { paddingHorizontal: sizes.screenPadding, gap: spacing.md },
});
