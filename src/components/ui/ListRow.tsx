import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSize, sizes, spacing, type ColorName } from '../../theme';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon and the title. */
  color?: ColorName;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  value,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={iconSize.sm} />,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <Column isFlexible>
        <Text color={color}>{title}</Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {!!value && (
        <Text variant="caption" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '50%' },
});
