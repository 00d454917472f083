import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

import { sizes, spacing } from '../theme';

/** The part of the bottom safe area that neither the tab bar nor a footer covers. */
export const BottomInsetContext = createContext(0);

/** The `contentContainerStyle` of a scroll view or list that fills a Screen. */
export function useScreenContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl + use(BottomInsetContext),
  };
}
