import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius } from '../../theme';
import { Icon } from '../ui';

interface RemotePhotoProps {
  /** Relative to the API's address. */
  url: string;
  accessibilityLabel: string;
}

/** Fills its parent. An icon shows until the photo has loaded, and stays if it cannot. */
export function RemotePhoto({ url, accessibilityLabel }: RemotePhotoProps) {
  const { apiUrl } = useRuntime().services.transport;
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceInset }]}>
      <Icon name="image-outline" size={iconSize.lg} />
      <Image
        source={apiUrl + url}
        accessible
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
