import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Photo } from '../../api/community';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocale } from '../../hooks/useLocale';
import { clamp } from '../../utils/clamp';
import { IconButton, Row, Text } from '../ui';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoPagerProps {
  photos: Photo[];
  initialIndex: number;
}

export function PhotoPager({ photos, initialIndex }: PhotoPagerProps) {
  const { post: postText, viewer: text } = useLocale().community;
  const { width, height, onLayout } = useLayoutSize();
  const listRef = useRef<FlatList<Photo>>(null);
  const clampIndex = (index: number) => clamp(Math.round(index), 0, photos.length - 1);
  const [firstIndex] = useState(() => clampIndex(initialIndex));
  const [currentIndex, setCurrentIndex] = useState(firstIndex);

  return (
    <>
      <GestureHandlerRootView onLayout={onLayout} style={styles.pages}>
        {width > 0 && (
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            data={photos}
            keyExtractor={(photo) => photo.url}
            initialScrollIndex={firstIndex}
            getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
            onScroll={({ nativeEvent }) =>
              setCurrentIndex(clampIndex(nativeEvent.contentOffset.x / width))
            }
            renderItem={({ item, index }) => (
              <ZoomablePhoto
                photo={item}
                width={width}
                height={height}
                accessibilityLabel={postText.photo(index + 1, photos.length)}
              />
            )}
          />
        )}
      </GestureHandlerRootView>
      {photos.length > 1 && (
        <Row gap="lg" justify="center">
          <IconButton
            icon="chevron-back"
            color="onPrimary"
            accessibilityLabel={text.previous}
            isDisabled={currentIndex === 0}
            onPress={() => listRef.current?.scrollToIndex({ index: currentIndex - 1 })}
          />
          <Text variant="bodyStrong" color="onPrimary">
            {currentIndex + 1} / {photos.length}
          </Text>
          <IconButton
            icon="chevron-forward"
            color="onPrimary"
            accessibilityLabel={text.next}
            isDisabled={currentIndex === photos.length - 1}
            onPress={() => listRef.current?.scrollToIndex({ index: currentIndex + 1 })}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
});
