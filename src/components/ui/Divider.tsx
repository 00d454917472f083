import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../theme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: sizes.border, backgroundColor: colors.outline }} />;
}
