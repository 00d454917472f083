import { useRouter } from 'expo-router';
import { useState } from 'react';

import { WeekSummaryCard } from '../components/report/WeekSummaryCard';
import { TrackingBanner } from '../components/tracking/TrackingBanner';
import { PendingTripSheet } from '../components/trips/PendingTripSheet';
import { TripDaySection } from '../components/trips/TripDaySection';
import { EmptyState, Notice, PagedList, Pill, Screen } from '../components/ui';
import { useTripDays } from '../hooks/trips/useTripDays';
import { useLocale } from '../hooks/useLocale';
import { listPagedItems } from '../hooks/usePagedQuery';
import type { PendingTrip } from '../tracking/tracker';

export function TripsScreen() {
  const { common, trips } = useLocale();
  const router = useRouter();
  const { query, days, refresh } = useTripDays();
  // The trip outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [selectedTrip, setSelectedTrip] = useState<PendingTrip | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasServerTrips = listPagedItems(query.data).length > 0;
  const hasOnlyLocalTrips = query.isLoadingError && days.length > 0;

  function openPendingTrip(trip: PendingTrip): void {
    setSelectedTrip(trip);
    setIsSheetOpen(true);
  }

  return (
    <Screen
      isTab
      title={common.tabs.trips}
      headerActions={
        <Pill label={trips.report} icon="bar-chart" onPress={() => router.push('/report')} />
      }
    >
      <PagedList
        query={query}
        data={days}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => (
          <TripDaySection day={item} onPressPendingTrip={openPendingTrip} />
        )}
        onRefresh={refresh}
        skeletonHeights={[80, 230, 154]}
        header={
          <>
            <TrackingBanner />
            {hasServerTrips && <WeekSummaryCard />}
            {hasOnlyLocalTrips && (
              <Notice
                icon="cloud-offline-outline"
                title={common.refreshFailed}
                message={common.savedContentHint}
                action={{ label: common.retry, onPress: refresh }}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="navigate-outline"
            title={trips.empty}
            action={{ label: trips.troubleshoot, onPress: () => router.push('/troubleshooting') }}
          />
        }
      />
      {selectedTrip && (
        <PendingTripSheet
          key={selectedTrip.id}
          trip={selectedTrip}
          isVisible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
