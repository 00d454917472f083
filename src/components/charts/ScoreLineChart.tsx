import { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { chartSizes, spacing, typography, type ColorName } from '../../theme';
import { clamp } from '../../utils/clamp';
import { DAYS_PER_WEEK } from '../../utils/reportPeriod';
import { DayChart, type DaySelection } from './DayChart';
import { buildLinePath, getScoreDomain } from './geometry';
import { GuideLine } from './GuideLine';

interface ScoreLineChartProps extends DaySelection {
  title: string;
  /** A null score is a gap in the line. */
  days: { date: string; score: number | null }[];
  color: ColorName;
  height: number;
  guides?: { score: number; label: string }[];
}

export function ScoreLineChart({
  title,
  days,
  color,
  height,
  guides = [],
  ...selection
}: ScoreLineChartProps) {
  const { colors } = useTheme();
  const { report } = useLocale();
  const { formatDate } = useFormatter();
  const { min, max } = getScoreDomain([...days, ...guides].map(({ score }) => score));
  const inset = chartSizes.selectedDotRadius;
  const getY = (score: number) => inset + ((max - score) / (max - min)) * (height - 2 * inset);
  const values = days
    .filter(({ score }) => score !== null)
    .map(({ date, score }) => `${formatDate(date)}: ${score}`);

  function renderLine(columnWidth: number) {
    // A column of a long period is narrower than the selected day's dot.
    const getX = (index: number) =>
      clamp((index + 0.5) * columnWidth, inset, days.length * columnWidth - inset);
    const points = days.map(({ score }, index) =>
      score === null ? null : { x: getX(index), y: getY(score) },
    );
    return (
      <>
        {guides.map(({ score, label }) => (
          <G key={label}>
            <GuideLine y={getY(score)} />
            <SvgText
              y={getY(score) + spacing.lg}
              fill={colors.onSurfaceVariant}
              fontFamily={typography.tabLabel.fontFamily}
              fontSize={typography.tabLabel.fontSize}
            >
              {label}
            </SvgText>
          </G>
        ))}
        <Path
          d={buildLinePath(points)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={chartSizes.lineWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {points.map((point, index) => {
          const isSelected = days[index]?.date === selection.selectedDate;
          const isIsolated = !points[index - 1] && !points[index + 1];
          if (!point || !(isSelected || isIsolated || days.length <= DAYS_PER_WEEK)) return null;
          const radius = isSelected ? chartSizes.selectedDotRadius : chartSizes.dotRadius;
          return <Circle key={index} cx={point.x} cy={point.y} r={radius} fill={colors[color]} />;
        })}
      </>
    );
  }

  return (
    <DayChart
      dates={days.map(({ date }) => date)}
      height={height}
      summary={report.chartSummary(title, values)}
      {...selection}
    >
      {renderLine}
    </DayChart>
  );
}
