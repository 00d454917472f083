import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius, type ColorName } from '../../theme';

const OUTLINE_WIDTH = 2;

interface MarkerDotProps {
  size: number;
  color: ColorName;
  children?: ReactNode;
}

/** A circle whose white outline sets it off from any map. */
export function MarkerDot({ size, color, children }: MarkerDotProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.dot,
        {
          width: size,
          height: size,
          backgroundColor: colors[color],
          borderColor: colors.onPrimary,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    borderRadius: radius.full,
    borderWidth: OUTLINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
