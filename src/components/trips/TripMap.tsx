import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TripDetail } from '../../api/trips';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoBack } from '../../hooks/useGoBack';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import type { MapMarker } from '../../services/routeMap';
import { iconSize, sizes, spacing } from '../../theme';
import { MarkerDot } from '../map/MarkerDot';
import { ParkingMarker } from '../parking/ParkingMarker';
import { Icon, IconButton } from '../ui';
import { MODE_APPEARANCE } from './appearance';
import { EventMarker } from './EventMarker';

const WINDOW_HEIGHT_SHARE = 0.36;
const START_MARKER_SIZE = 16;
const END_MARKER_SIZE = 30;

interface TripMapProps {
  trip: TripDetail;
}

/** The header of the trip detail, with its back button. */
export function TripMap({ trip }: TripMapProps) {
  const { RouteMap } = useRuntime().services;
  const { colors } = useTheme();
  const { common, trips } = useLocale();
  const { formatTime } = useFormatter();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  const isScored = trip.state === 'scored';
  const coordinates = trip.route.flatMap((segment) => segment.coordinates);
  const start = coordinates[0] ?? trip.endCoordinate;
  const markers: MapMarker[] = [
    {
      id: 'start',
      coordinate: start,
      accessibilityLabel: trips.startMarker,
      element: <MarkerDot size={START_MARKER_SIZE} color="primary" />,
    },
    {
      // A native map draws a marker once, so another appearance needs another id.
      id: `end-${trip.mode}`,
      coordinate: trip.endCoordinate,
      accessibilityLabel: trips.endMarker,
      element:
        isScored && trip.mode === 'car' ? (
          <ParkingMarker size={END_MARKER_SIZE} />
        ) : (
          <MarkerDot size={END_MARKER_SIZE} color="primary">
            <Icon name="flag" color="onPrimary" size={iconSize.sm} />
          </MarkerDot>
        ),
    },
    ...trip.events.map((event) => ({
      id: `${event.type}-${event.t}`,
      coordinate: { lat: event.lat, lon: event.lon },
      accessibilityLabel: `${trips.eventTypes[event.type]}, ${formatTime(event.t)}`,
      element: <EventMarker type={event.type} />,
    })),
  ];

  return (
    <View style={{ height: height * WINDOW_HEIGHT_SHARE }}>
      <RouteMap
        segments={trip.route}
        markers={markers}
        routeColor={colors[isScored ? MODE_APPEARANCE[trip.mode].color : 'onSurfaceVariant']}
        topInset={insets.top + spacing.xl}
        isInteractive
      />
      <IconButton
        icon="chevron-back"
        background="surface"
        accessibilityLabel={common.back}
        onPress={goBack}
        style={[styles.backButton, { top: insets.top + spacing.xs }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backButton: { position: 'absolute', left: sizes.screenPadding },
});
