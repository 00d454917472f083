import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius, spacing, type ColorName } from '../../theme';
import { Row, Text } from '../ui';

interface LegendItemProps {
  color: ColorName;
  label: string;
}

export function LegendItem({ color, label }: LegendItemProps) {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
});
