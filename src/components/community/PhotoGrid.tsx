import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../api/community';
import { useLocale } from '../../hooks/useLocale';
import { Column, Row, Touchable } from '../ui';
import { RemotePhoto } from './RemotePhoto';

/** Per photo count: the grid's aspect ratio, and the photo indexes in each of its columns. */
const LAYOUTS = [
  { aspectRatio: 3 / 2, columns: [[0]] },
  { aspectRatio: 8 / 3, columns: [[0], [1]] },
  { aspectRatio: 3 / 2, columns: [[0], [1, 2]] },
  {
    aspectRatio: 4 / 3,
    columns: [
      [0, 2],
      [1, 3],
    ],
  },
];

interface PhotoGridProps {
  photos: Photo[];
  onPhotoPress?: (index: number) => void;
}

export function PhotoGrid({ photos, onPhotoPress }: PhotoGridProps) {
  const { post: text } = useLocale().community;
  const layout = LAYOUTS[photos.length - 1];
  if (!layout) return null;

  const cells = photos.map((photo, index) => {
    const label = text.photo(index + 1, photos.length);
    const image = <RemotePhoto url={photo.thumbnailUrl} accessibilityLabel={label} />;
    return onPhotoPress ? (
      <Touchable key={photo.url} onPress={() => onPhotoPress(index)} style={styles.cell}>
        {image}
      </Touchable>
    ) : (
      <View key={photo.url} style={styles.cell}>
        {image}
      </View>
    );
  });

  return (
    <Row gap="xs" align="stretch" style={{ aspectRatio: layout.aspectRatio }}>
      {layout.columns.map((indexes) => (
        <Column key={indexes[0]} gap="xs" isFlexible>
          {indexes.map((index) => cells[index])}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
