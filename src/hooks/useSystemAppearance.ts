import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from './useTheme';

/** Colours the native root view, which shows behind screen transitions and the keyboard. */
export function useSystemAppearance(): void {
  const { colors } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
}
