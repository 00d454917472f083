import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme';
import type { Coordinate } from '../../utils/geo';
import { createFittedProjection, formatPolylinePoints } from '../../utils/projection';
import { Icon } from '../ui';
import type { Appearance } from './appearance';

const SIZE = 52;
const PADDING = 10;
const ROUTE_AREA = {
  x: PADDING,
  y: PADDING,
  width: SIZE - 2 * PADDING,
  height: SIZE - 2 * PADDING,
};
const ROUTE_WIDTH = 2.5;
const BADGE_SIZE = 22;
const BADGE_ICON_SIZE = 14;

interface RouteThumbnailProps {
  route: Coordinate[];
  appearance: Appearance;
}

export function RouteThumbnail({ route, appearance }: RouteThumbnailProps) {
  const { colors } = useTheme();
  const points = route.map(createFittedProjection(route, ROUTE_AREA));
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.surfaceInset }]}>
      <Svg width={SIZE} height={SIZE}>
        <Polyline
          points={formatPolylinePoints(points)}
          fill="none"
          stroke={colors[appearance.color]}
          strokeWidth={ROUTE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.badge, { backgroundColor: colors.surface }]}>
        <Icon name={appearance.icon} color={appearance.color} size={BADGE_ICON_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIZE, height: SIZE, borderRadius: radius.md },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
