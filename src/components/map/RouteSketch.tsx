import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import type { RouteMapProps } from '../../services/routeMap';
import { sizes } from '../../theme';
import { createFittedProjection, formatPolylinePoints } from '../../utils/projection';

export const ROUTE_WIDTH = 5;
export const GAP_DASH_PATTERN = [2, 10];
export const MAP_PADDING = 40;
const GRID_SPACING = 36;

/** Draws the route and markers on a plain grid, without map tiles. */
export function RouteSketch({ segments, markers, routeColor, topInset = 0 }: RouteMapProps) {
  const { colors } = useTheme();
  const { width, height, onLayout } = useLayoutSize();
  const coordinates = [
    ...segments.flatMap((segment) => segment.coordinates),
    ...markers.map((marker) => marker.coordinate),
  ];
  const project = createFittedProjection(coordinates, {
    x: MAP_PADDING,
    y: MAP_PADDING + topInset,
    width: Math.max(width - 2 * MAP_PADDING, 0),
    height: Math.max(height - 2 * MAP_PADDING - topInset, 0),
  });

  return (
    <View onLayout={onLayout} style={[styles.map, { backgroundColor: colors.surfaceInset }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={buildGridPath(width, height)} stroke={colors.surface} strokeWidth={2} />
        {segments.map((segment, index) => (
          <Polyline
            key={index}
            points={formatPolylinePoints(segment.coordinates.map(project))}
            fill="none"
            stroke={routeColor}
            strokeWidth={ROUTE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={segment.isGap ? GAP_DASH_PATTERN : undefined}
          />
        ))}
      </Svg>
      {markers.map((marker) => {
        const { x, y } = project(marker.coordinate);
        return (
          <View
            key={marker.id}
            accessible
            role="img"
            aria-label={marker.accessibilityLabel}
            style={[styles.marker, { left: x, top: y }]}
          >
            {marker.element}
          </View>
        );
      })}
    </View>
  );
}

function buildGridPath(width: number, height: number): string {
  let path = '';
  for (let x = GRID_SPACING / 2; x < width; x += GRID_SPACING) path += `M${x} 0V${height}`;
  for (let y = GRID_SPACING / 2; y < height; y += GRID_SPACING) path += `M0 ${y}H${width}`;
  return path;
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
