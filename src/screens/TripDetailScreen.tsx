import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../api/errors';
import { DeleteTripButton } from '../components/trips/DeleteTripButton';
import { ScoredTripSections } from '../components/trips/ScoredTripSections';
import { TripHeadline } from '../components/trips/TripHeadline';
import { TripMap } from '../components/trips/TripMap';
import {
  EmptyState,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
  StaleDataNotice,
} from '../components/ui';
import { useTrip } from '../hooks/trips/useTrip';
import { useLocale } from '../hooks/useLocale';
import { spacing } from '../theme';

export function TripDetailScreen() {
  const { trips } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTrip(id);
  const trip = query.data;

  if (hasErrorCode(query.error, 'trip_not_found')) {
    return (
      <Screen title={trips.detailTitle}>
        <ScrollContent>
          <EmptyState icon="map-outline" title={trips.notFound} message={trips.notFoundHint} />
        </ScrollContent>
      </Screen>
    );
  }
  if (trip === undefined) {
    return (
      <Screen title={trips.detailTitle}>
        <ScrollContent>
          <QueryView query={query} skeletonHeights={[200, 84, 44, 116, 148]}>
            {() => null}
          </QueryView>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen isFullBleed>
      <TripMap trip={trip} />
      <ScrollContent onRefresh={query.refetch} style={styles.content}>
        <StaleDataNotice query={query} />
        <TripHeadline trip={trip} />
        {trip.rejectionReason === null ? (
          <ScoredTripSections trip={trip} />
        ) : (
          <Notice icon="alert-circle" color="caution" {...trips.rejections[trip.rejectionReason]} />
        )}
        <DeleteTripButton trip={trip} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
