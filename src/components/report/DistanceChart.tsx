import type { ReportDay } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { chartSizes, sizes } from '../../theme';
import { DayAxis } from '../charts/DayAxis';
import { DayChart, type DaySelection } from '../charts/DayChart';
import { getAxisMaximum } from '../charts/geometry';
import { GuideLine } from '../charts/GuideLine';
import { StackedBar } from '../charts/StackedBar';
import { Column, Text } from '../ui';
import { CHART_MODES, MODE_COLORS } from './chartColors';

interface DistanceChartProps extends DaySelection {
  days: ReportDay[];
}

export function DistanceChart({ days, ...selection }: DistanceChartProps) {
  const { report } = useLocale();
  const { formatDate, formatDistance, formatNumber } = useFormatter();
  const height = chartSizes.largeHeight;
  const maximumKm = getAxisMaximum(Math.max(...days.map((day) => day.distanceKm)));
  const dates = days.map((day) => day.date);
  const values = days
    .filter((day) => day.tripCount > 0)
    .map((day) => `${formatDate(day.date)}: ${formatDistance(day.distanceKm)}`);

  return (
    <Column gap="xs">
      <Text variant="tabLabel" color="onSurfaceVariant" align="right" aria-hidden>
        {formatNumber(maximumKm)} km
      </Text>
      <DayChart
        dates={dates}
        height={height}
        summary={report.chartSummary(report.distance, values)}
        areDaysAccessible
        {...selection}
      >
        {(columnWidth) => (
          <>
            <GuideLine y={sizes.border} />
            <GuideLine y={height / 2} />
            {days.map((day, index) => (
              <StackedBar
                key={day.date}
                segments={CHART_MODES.map((mode) => ({
                  color: MODE_COLORS[mode],
                  height: (day.distanceKmByMode[mode] / maximumKm) * height,
                }))}
                columnIndex={index}
                columnWidth={columnWidth}
                baselineY={height}
                isDimmed={selection.selectedDate !== null && selection.selectedDate !== day.date}
              />
            ))}
          </>
        )}
      </DayChart>
      <DayAxis dates={dates} />
    </Column>
  );
}
