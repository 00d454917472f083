import { G, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { chartSizes, opacity, type ColorName } from '../../theme';

const BAR_WIDTH_RATIO = 0.62;

interface StackedBarProps {
  /** From the bottom up. */
  segments: { color: ColorName; height: number }[];
  columnIndex: number;
  columnWidth: number;
  baselineY: number;
  isDimmed: boolean;
}

export function StackedBar({
  segments,
  columnIndex,
  columnWidth,
  baselineY,
  isDimmed,
}: StackedBarProps) {
  const { colors } = useTheme();
  const width = Math.min(columnWidth * BAR_WIDTH_RATIO, chartSizes.maxBarWidth);
  const x = (columnIndex + 0.5) * columnWidth - width / 2;
  const filledSegments = segments.filter(({ height }) => height > 0);
  const drawnSegments: typeof segments =
    filledSegments.length > 0 ? filledSegments : [{ color: 'outline', height: 0 }];
  const heights = drawnSegments.map(({ height }) => Math.max(height, chartSizes.minBarHeight));

  return (
    <G opacity={isDimmed ? opacity.disabled : 1}>
      {drawnSegments.map(({ color }, index) => {
        const top = heights.slice(0, index + 1).reduce((sum, height) => sum + height);
        const bottom = heights.slice(0, index).reduce((sum, height) => sum + height, 0);
        const height = top - bottom - (index > 0 ? chartSizes.barGap : 0);
        return (
          <Rect
            key={color}
            x={x}
            y={baselineY - top}
            width={width}
            height={height}
            rx={Math.min(chartSizes.barRadius, width / 3, height / 2)}
            fill={colors[color]}
          />
        );
      })}
    </G>
  );
}
