import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import type { DrivingEvent, TripDetail } from '../../api/trips';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { formatPolylinePoints, type Point } from '../../utils/projection';
import { Card, Column, Row, Text } from '../ui';
import { MODE_APPEARANCE } from './appearance';

const HEIGHT = 72;
const LINE_WIDTH = 2;
const MARKER_RADIUS = 5;
const INSET = MARKER_RADIUS + LINE_WIDTH;
const AREA_OPACITY = 0.16;

interface SpeedChartProps {
  trip: TripDetail;
}

export function SpeedChart({ trip }: SpeedChartProps) {
  const { colors } = useTheme();
  const { speedChart } = useLocale().trips;
  const { formatSpeed, formatTime } = useFormatter();
  const { width, onLayout } = useLayoutSize();
  const { speedsKmh, topSpeedKmh } = trip;
  const lineColor = colors[MODE_APPEARANCE[trip.mode].color];

  function projectSpeed(speedKmh: number, index: number): Point {
    return {
      x: INSET + (index / (speedsKmh.length - 1)) * (width - 2 * INSET),
      y:
        HEIGHT - LINE_WIDTH - (speedKmh / Math.max(topSpeedKmh, 1)) * (HEIGHT - INSET - LINE_WIDTH),
    };
  }

  function projectEvent(event: DrivingEvent): Point {
    const [startMs, endMs] = [Date.parse(trip.startAt), Date.parse(trip.endAt)];
    const progress = (Date.parse(event.t) - startMs) / (endMs - startMs);
    const index = Math.round(progress * (speedsKmh.length - 1));
    return projectSpeed(speedsKmh[index] ?? event.toSpeedKmh, index);
  }

  const line = speedsKmh.map(projectSpeed);
  const area = [projectSpeed(0, 0), ...line, projectSpeed(0, speedsKmh.length - 1)];
  const summary = speedChart.summary(formatSpeed(trip.averageSpeedKmh), formatSpeed(topSpeedKmh));

  return (
    <Card accessibilityLabel={summary}>
      <Column gap="xs">
        <Row justify="space-between">
          <Text variant="caption">{speedChart.title}</Text>
          <Text variant="caption">0 – {formatSpeed(topSpeedKmh)}</Text>
        </Row>
        <View onLayout={onLayout} style={styles.plot}>
          <Svg width={width} height={HEIGHT}>
            <Polygon points={formatPolylinePoints(area)} fill={lineColor} opacity={AREA_OPACITY} />
            <Polyline
              points={formatPolylinePoints(line)}
              fill="none"
              stroke={lineColor}
              strokeWidth={LINE_WIDTH}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            {trip.events.map((event, index) => {
              const { x, y } = projectEvent(event);
              return (
                <Circle
                  key={index}
                  cx={x}
                  cy={y}
                  r={MARKER_RADIUS}
                  fill={colors[event.type]}
                  stroke={colors.surface}
                  strokeWidth={LINE_WIDTH}
                />
              );
            })}
          </Svg>
        </View>
        <Row justify="space-between">
          <Text variant="caption">{formatTime(trip.startAt)}</Text>
          <Text variant="caption">{formatTime(trip.endAt)}</Text>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
});
