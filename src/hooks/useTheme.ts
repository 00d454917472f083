import { useAtomValue } from 'jotai';
import { useColorScheme } from 'react-native';

import { themePreferenceAtom } from '../state/settings';
import { darkColors, lightColors, type Colors } from '../theme';

export function useTheme(): { colors: Colors; isDark: boolean } {
  const preference = useAtomValue(themePreferenceAtom);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return { colors: isDark ? darkColors : lightColors, isDark };
}
