import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../theme';
import { clamp } from '../../utils/clamp';

const STROKE_RATIO = 0.09;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  color?: ColorName;
  accessibilityLabel: string;
  children: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  color = 'primary',
  accessibilityLabel,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const strokeWidth = size * STROKE_RATIO;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} stroke={colors.surfaceInset} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * clamp(progress, 0, 1), circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
