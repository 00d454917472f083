import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius, sizes, type ColorName } from '../../theme';
import { clamp } from '../../utils/clamp';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: show the value as text next to it. */
export function ProgressBar({
  progress,
  color = 'primary',
  trackColor = 'surfaceInset',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const width = `${clamp(progress, 0, 1) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.progressBar, borderRadius: radius.full },
});
