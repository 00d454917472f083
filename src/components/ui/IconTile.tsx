import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius, sizes, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  color?: ColorName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  name,
  color = 'primaryText',
  size = sizes.tile,
  isRound = false,
}: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = color === 'primaryText' ? colors.primaryContainer : colors.surfaceInset;
  const borderRadius = isRound ? radius.full : radius.md;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor, borderRadius }]}>
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
