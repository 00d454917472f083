import { StyleSheet, View } from 'react-native';

import { ParkingLocationCard } from '../components/parking/ParkingLocationCard';
import { ParkingMap } from '../components/parking/ParkingMap';
import { EmptyState, QueryView, Screen, ScrollContent, StaleDataNotice } from '../components/ui';
import { useParking } from '../hooks/parking/useParking';
import { useLocale } from '../hooks/useLocale';
import { spacing } from '../theme';

export function ParkingScreen() {
  const { parking } = useLocale().trips;
  const { query, locations } = useParking();

  if (locations.length === 0) {
    return (
      <Screen title={parking.title}>
        <ScrollContent onRefresh={query.refetch}>
          <QueryView query={query} skeletonHeights={[400, 180]}>
            {() => (
              <EmptyState
                icon="location-outline"
                title={parking.empty}
                message={parking.emptyHint}
              />
            )}
          </QueryView>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen title={parking.title}>
      <ParkingMap locations={locations} />
      <View style={styles.details}>
        <ScrollContent style={styles.content}>
          {locations.map((location, index) => (
            <ParkingLocationCard key={location.tripId} location={location} isNewest={index === 0} />
          ))}
          <StaleDataNotice query={query} />
        </ScrollContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1 },
  content: { paddingTop: spacing.md },
});
