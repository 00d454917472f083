import { Line } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { chartSizes, sizes } from '../../theme';

interface GuideLineProps {
  y: number;
}

export function GuideLine({ y }: GuideLineProps) {
  const { colors } = useTheme();
  return (
    <Line
      x1={0}
      x2="100%"
      y1={y}
      y2={y}
      stroke={colors.outline}
      strokeWidth={sizes.border}
      strokeDasharray={chartSizes.guideDash}
    />
  );
}
