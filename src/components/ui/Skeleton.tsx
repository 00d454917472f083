import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { durationMs, opacity, radius, spacing } from '../../theme';

interface SkeletonProps {
  /** One placeholder block per entry, as high as the content that replaces it. */
  heights: number[];
}

export function Skeleton({ heights }: SkeletonProps) {
  const { colors } = useTheme();
  const { common } = useLocale();
  const isReducedMotion = useIsReducedMotion();
  const [animatedOpacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isReducedMotion) return;
    const fades = [opacity.disabled, 1].map((toValue) =>
      Animated.timing(animatedOpacity, {
        toValue,
        duration: durationMs.long,
        useNativeDriver: true,
      }),
    );
    const animation = Animated.loop(Animated.sequence(fades));
    animation.start();
    return () => animation.stop();
  }, [animatedOpacity, isReducedMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={common.loading}
      style={[styles.container, { opacity: animatedOpacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor: colors.outline }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  block: { borderRadius: radius.lg },
});
