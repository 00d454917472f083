import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius, sizes, spacing, type ColorName } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  background?: ColorName;
  border?: ColorName;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  background = 'surface',
  border = background === 'surface' ? 'outline' : background,
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[background], borderColor: colors[border] },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} aria-label={accessibilityLabel} accessible={!!accessibilityLabel}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.lg,
    borderWidth: sizes.border,
    padding: spacing.lg,
    gap: spacing.md,
  },
});
