import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutSize } from '../../hooks/useLayoutSize';

export interface DaySelection {
  selectedDate: string | null;
  /** Receives null when the selected day is tapped again. */
  onSelectDate: (date: string | null) => void;
}

interface DayChartProps extends DaySelection {
  dates: string[];
  height: number;
  /** What a screen reader says instead of the drawing. */
  summary: string;
  /** Set it on one chart per screen, so that a screen reader lists the days once. */
  areDaysAccessible?: boolean;
  children: (columnWidth: number) => ReactNode;
}

/** An SVG canvas with one tappable column per day. */
export function DayChart({
  dates,
  height,
  summary,
  areDaysAccessible = false,
  selectedDate,
  onSelectDate,
  children,
}: DayChartProps) {
  const { formatWeekdayDate } = useFormatter();
  const { width, onLayout } = useLayoutSize();

  return (
    <View onLayout={onLayout} style={{ height }}>
      <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {children(width / dates.length)}
          </Svg>
        )}
      </View>
      <View aria-hidden={!areDaysAccessible} style={styles.columns}>
        {dates.map((date) => (
          <Pressable
            key={date}
            role="button"
            aria-label={formatWeekdayDate(date)}
            aria-selected={date === selectedDate}
            onPress={() => onSelectDate(date === selectedDate ? null : date)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
