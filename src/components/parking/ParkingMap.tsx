import { StyleSheet, View } from 'react-native';

import type { ParkingLocation } from '../../hooks/parking/useParking';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { radius, sizes } from '../../theme';
import { ParkingMarker } from './ParkingMarker';

const MIN_HEIGHT = 200;

interface ParkingMapProps {
  locations: ParkingLocation[];
}

export function ParkingMap({ locations }: ParkingMapProps) {
  const { RouteMap } = useRuntime().services;
  const { colors } = useTheme();
  const { parking } = useLocale().trips;
  const markers = locations.map(({ tripId, coordinate, isConfirmed }) => ({
    id: `${tripId}-${isConfirmed}`,
    coordinate,
    accessibilityLabel: isConfirmed ? parking.pin : parking.unconfirmedPin,
    element: <ParkingMarker isConfirmed={isConfirmed} />,
  }));
  return (
    <View style={[styles.map, { borderColor: colors.outline }]}>
      <RouteMap segments={[]} markers={markers} routeColor={colors.primary} isInteractive />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    minHeight: MIN_HEIGHT,
    marginHorizontal: sizes.screenPadding,
    borderRadius: radius.lg,
    borderWidth: sizes.border,
    overflow: 'hidden',
  },
});
