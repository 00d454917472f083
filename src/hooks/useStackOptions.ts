import type { NativeStackNavigationOptions } from 'expo-router';

import { useIsReducedMotion } from './useIsReducedMotion';
import { useTheme } from './useTheme';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const isReducedMotion = useIsReducedMotion();
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    animation: isReducedMotion ? 'fade' : 'slide_from_right',
  };
}
