import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TripDetail } from '../../api/trips';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { iconSize } from '../../theme';
import { Card, Divider, Icon, Row, Stat, Text } from '../ui';

// At a text scale of 1.
const MIN_SINGLE_ROW_WINDOW_WIDTH = 375;

interface TripStatsCardProps {
  trip: TripDetail;
}

export function TripStatsCard({ trip }: TripStatsCardProps) {
  const { stats } = useLocale().trips;
  const { formatDuration, formatMass, formatSpeed } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WINDOW_WIDTH;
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
      <Row justify="space-between" isWrapping>
        {items.map((item) => (
          <View key={item.label} style={isNarrow && styles.halfWidth}>
            <Stat {...item} variant="bodyStrong" />
          </View>
        ))}
      </Row>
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
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  note: { flex: 1 },
});
