import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import { Card, Column, IconTile, Text, type IconName } from '../ui';

interface HomeTileProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  value: string;
  detail: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A card that takes half of a row. */
export function HomeTile({
  icon,
  iconColor,
  label,
  value,
  detail,
  isHighlighted,
  onPress,
}: HomeTileProps) {
  return (
    <Card
      accessibilityLabel={`${label}, ${value}, ${detail}`}
      border={isHighlighted ? 'primary' : undefined}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile name={icon} color={iconColor} />
      <Column gap="xxs">
        <Text variant="caption">{label}</Text>
        <Text variant="heading" color={isHighlighted ? 'primaryText' : undefined}>
          {value}
        </Text>
        <Text variant="caption">{detail}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between' },
});
