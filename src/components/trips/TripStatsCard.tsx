import { StyleSheet } from 'react-native';

import type { TripDetail } from '../../api/trips';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { iconSize } from '../../theme';
import { Card, Divider, Icon, Row, Stat, StatGrid, Text } from '../ui';

interface TripStatsCardProps {
  trip: TripDetail;
}

export function TripStatsCard({ trip }: TripStatsCardProps) {
  const { stats } = useLocale().trips;
  const { formatDuration, formatMass, formatSpeed } = useFormatter();
  const items = [
    { label: stats.time, value: formatDuration(trip.durationS) },
    { label: stats.average, value: formatSpeed(trip.averageSpeedKmh) },
    { label: stats.top, value: formatSpeed(trip.topSpeedKmh) },
    { label: stats.co2, value: formatMass(trip.co2G) },
  ];

  function describeEmissions(): string {
    if (trip.savedCo2G > 0) return stats.savedCo2(formatMass(trip.savedCo2G));
    if (trip.harshDrivingCo2G > 0) return stats.addedCo2(formatMass(trip.harshDrivingCo2G));
    return stats.noAddedCo2;
  }

  return (
    <Card>
      <StatGrid>
        {items.map((item) => (
          <Stat key={item.label} {...item} variant="bodyStrong" />
        ))}
      </StatGrid>
      <Divider />
      <Row>
        <Icon
          name="leaf"
          color={trip.harshDrivingCo2G > 0 ? 'caution' : 'positive'}
          size={iconSize.sm}
        />
        <Text variant="caption" style={styles.note}>
          {describeEmissions()}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1 },
});
