import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme';

interface UnreadDotProps {
  style?: StyleProp<ViewStyle>;
}

export function UnreadDot({ style }: UnreadDotProps) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors.negative }, style]} />;
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full, pointerEvents: 'none' },
});
