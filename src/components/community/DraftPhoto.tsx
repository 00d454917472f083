import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, sizes, spacing } from '../../theme';
import { Icon, Touchable } from '../ui';

interface DraftPhotoProps {
  uri: string;
  index: number;
  isLocked: boolean;
  onRemove: () => void;
  /** The system can purge the cache directory that holds the file. */
  onFileMissing: () => void;
}

export function DraftPhoto({ uri, index, isLocked, onRemove, onFileMissing }: DraftPhotoProps) {
  const { editor: text } = useLocale().community;
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceInset }]}>
      <Image
        source={uri}
        cachePolicy="none"
        onError={onFileMissing}
        style={StyleSheet.absoluteFill}
      />
      {!isLocked && (
        <Touchable
          aria-label={text.removePhoto(index + 1)}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={[styles.badge, { backgroundColor: colors.scrim }]}>
            <Icon name="close" color="onPrimary" size={iconSize.sm} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, aspectRatio: 1, borderRadius: radius.md, overflow: 'hidden' },
  removeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  badge: { padding: spacing.xs, borderRadius: radius.full },
});
