import { StyleSheet } from 'react-native';

import type { TripDay } from '../../hooks/trips/groupTripsByDay';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import type { PendingTrip } from '../../tracking/tracker';
import { Column, ListGroup, Row, Text } from '../ui';
import { DayTitle } from './DayTitle';
import { PendingTripRow } from './PendingTripRow';
import { TripRow } from './TripRow';

interface TripDaySectionProps {
  day: TripDay;
  onPressPendingTrip: (trip: PendingTrip) => void;
}

export function TripDaySection({ day, onPressPendingTrip }: TripDaySectionProps) {
  const { formatDistance, formatSignedPoints } = useFormatter();
  const { date, totals, entries } = day;
  return (
    <Column gap="md" style={styles.section}>
      <Row justify="space-between" isWrapping>
        <DayTitle date={date} />
        {totals && (
          <Text variant="caption">
            {formatDistance(totals.distanceKm)} · {formatSignedPoints(totals.pointsAwarded)}
          </Text>
        )}
      </Row>
      <ListGroup>
        {entries.map(({ kind, trip }) =>
          kind === 'pending' ? (
            <PendingTripRow key={trip.id} trip={trip} onPress={() => onPressPendingTrip(trip)} />
          ) : (
            <TripRow key={trip.id} trip={trip} />
          ),
        )}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
});
