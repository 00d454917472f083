import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, sizes } from '../../theme';
import { Icon, Row, Text } from '../ui';

export function Logo() {
  const { colors } = useTheme();
  const { common } = useLocale();
  return (
    <Row>
      <View style={[styles.mark, { backgroundColor: colors.primary }]}>
        <Icon name="navigate" color="onPrimary" size={iconSize.md} />
      </View>
      <Text variant="heading">{common.appName}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
