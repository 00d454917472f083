import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius, sizes, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceInset', foreground: 'onSurface' },
  destructive: { background: 'destructive', foreground: 'onPrimary' },
  link: { background: 'transparent', foreground: 'primaryText' },
  destructiveLink: { background: 'transparent', foreground: 'negative' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const fillColor = isDisabled && background !== 'transparent' ? 'surfaceInset' : background;
  const contentColor = isDisabled ? 'onSurfaceVariant' : foreground;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fillColor] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <Text variant="bodyStrong" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
