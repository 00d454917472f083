import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius, sizes } from '../../theme';
import { Text } from './Text';

interface AvatarProps {
  nickname: string;
  size?: number;
}

export function Avatar({ nickname, size = sizes.tile }: AvatarProps) {
  const { colors } = useTheme();
  const [initial] = nickname.toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors.primaryContainer },
      ]}
    >
      <Text
        variant={size > sizes.tile ? 'figure' : 'bodyStrong'}
        color="primaryText"
        allowFontScaling={false}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
