import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';

import { MAP_PADDING, RouteSketch } from '../../components/map/RouteSketch';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import type { RouteMapProps } from '../routeMap';
import { calculateRegion } from './mapRegion';
import { TiledRouteMap } from './TiledRouteMap';

export function DeviceRouteMap(props: RouteMapProps) {
  const { segments, markers, topInset = 0 } = props;
  const { isDark } = useTheme();
  const { width, height, onLayout } = useLayoutSize();
  const coordinates = [
    ...segments.flatMap((segment) => segment.coordinates),
    ...markers.map((marker) => marker.coordinate),
  ];

  // MapView crashes on Android without a Maps key or before it has a size.
  const hasProvider = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey;
  const region =
    hasProvider && height > 0 && coordinates.length > 0
      ? calculateRegion(coordinates, { width, height, topInset, padding: MAP_PADDING })
      : null;

  return (
    <View testID="route-map" onLayout={onLayout} style={styles.container}>
      {region ? (
        // MapView reads its initial region, and on Android its colour scheme, only when it mounts.
        <TiledRouteMap key={JSON.stringify([region, isDark])} region={region} {...props} />
      ) : (
        <RouteSketch {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
