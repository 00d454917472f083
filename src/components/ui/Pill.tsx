import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, sizes, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  onPress?: () => void;
}

export function Pill({ label, icon, color = 'primaryText', onPress }: PillProps) {
  const { colors } = useTheme();
  const backgroundColor = color === 'primaryText' ? colors.primaryContainer : colors.surfaceInset;
  const pill = (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} color={color} size={iconSize.sm} />}
      <Text variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable onPress={onPress} aria-label={label} style={styles.touchTarget}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
