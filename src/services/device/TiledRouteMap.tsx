import { useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, type Region } from 'react-native-maps';

import { GAP_DASH_PATTERN, ROUTE_WIDTH, RouteSketch } from '../../components/map/RouteSketch';
import { useTheme } from '../../hooks/useTheme';
import type { Coordinate } from '../../utils/geo';
import type { RouteMapProps } from '../routeMap';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Google Maps measures dashes in pixels, Apple Maps in points.
const DASH_PATTERN =
  Platform.OS === 'android'
    ? GAP_DASH_PATTERN.map((length) => PixelRatio.getPixelSizeForLayoutSize(length))
    : GAP_DASH_PATTERN;

interface TiledRouteMapProps extends RouteMapProps {
  region: Region;
}

/** The platform's map, covered by the sketch until it can show the route itself. */
export function TiledRouteMap({ region, ...props }: TiledRouteMapProps) {
  const { segments, markers, routeColor, isInteractive = false } = props;
  const { isDark } = useTheme();
  const [isMapDrawn, setIsMapDrawn] = useState(false);
  const markMapDrawn = () => setIsMapDrawn(true);
  // Apple Maps draws overlays without tiles and has no `onMapLoaded`. Google Maps can stay blank
  // when it is offline or its key is refused, and then never fires `onMapLoaded`.
  const platformProps =
    Platform.OS === 'ios'
      ? { mapType: 'mutedStandard' as const, onMapReady: markMapDrawn }
      : { onMapLoaded: markMapDrawn };

  return (
    <View style={[styles.container, !isInteractive && styles.inert]}>
      <MapView
        {...platformProps}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
      >
        {segments.map((segment, index) => (
          <Polyline
            key={index}
            coordinates={segment.coordinates.map(toLatLng)}
            strokeColor={routeColor}
            strokeWidth={ROUTE_WIDTH}
            lineCap="round"
            lineJoin="round"
            lineDashPattern={segment.isGap ? DASH_PATTERN : undefined}
          />
        ))}
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={toLatLng(marker.coordinate)}
            anchor={CENTER_ANCHOR}
            title={marker.accessibilityLabel}
          >
            {marker.element}
          </Marker>
        ))}
      </MapView>
      {!isMapDrawn && (
        <View style={StyleSheet.absoluteFill}>
          <RouteSketch {...props} />
        </View>
      )}
    </View>
  );
}

function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
