import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ItemSummary } from '../../api/rewards';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, opacity } from '../../theme';
import { Icon } from '../ui';

export const ITEM_IMAGE_ASPECT_RATIO = 12 / 7;

interface ItemImageProps {
  item: ItemSummary;
  isDimmed?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The icon shows while the image loads, if it fails to load, and for an item without one. */
export function ItemImage({ item, isDimmed = false, style }: ItemImageProps) {
  const { colors } = useTheme();
  const { apiUrl } = useRuntime().services.transport;
  return (
    <View
      aria-hidden
      // Without it Android dims each child separately, and the icon shows through the image.
      needsOffscreenAlphaCompositing={isDimmed}
      style={[
        styles.frame,
        { backgroundColor: colors.primaryContainer },
        isDimmed && styles.dimmed,
        style,
      ]}
    >
      <Icon
        name={item.kind === 'coupon' ? 'ticket' : 'gift'}
        color="primaryText"
        size={iconSize.lg}
      />
      {item.imagePath !== null && (
        <Image source={{ uri: apiUrl + item.imagePath }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  dimmed: { opacity: opacity.disabled },
});
