import { Image } from 'expo-image';
import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Photo } from '../../api/community';
import { useRuntime } from '../../hooks/useRuntime';
import { durationMs } from '../../theme';
import { clamp } from '../../utils/clamp';

const MAX_SCALE = 4;

interface ZoomablePhotoProps {
  photo: Photo;
  width: number;
  height: number;
  accessibilityLabel: string;
}

/** Magnifies the point between the fingers while it is pinched, and returns on release. */
export function ZoomablePhoto({ photo, width, height, accessibilityLabel }: ZoomablePhotoProps) {
  const { apiUrl } = useRuntime().services.transport;
  const [scale] = useState(() => new Animated.Value(1));
  const [focalOffset] = useState(() => new Animated.ValueXY());
  const scaleLoss = Animated.subtract(1, scale);
  const transform = [
    { translateX: Animated.multiply(focalOffset.x, scaleLoss) },
    { translateY: Animated.multiply(focalOffset.y, scaleLoss) },
    { scale },
  ];

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) =>
      focalOffset.setValue({ x: focalX - width / 2, y: focalY - height / 2 }),
    )
    .onUpdate((event) => scale.setValue(clamp(event.scale, 1, MAX_SCALE)))
    .onEnd(() =>
      Animated.timing(scale, {
        toValue: 1,
        duration: durationMs.short,
        useNativeDriver: true,
      }).start(),
    );

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={[styles.page, { width, height }]}>
        <Animated.View style={[styles.content, { transform }]}>
          <Image
            source={apiUrl + photo.url}
            placeholder={apiUrl + photo.thumbnailUrl}
            contentFit="contain"
            placeholderContentFit="contain"
            allowDownscaling={false}
            accessible
            accessibilityLabel={accessibilityLabel}
            style={styles.content}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  content: { flex: 1 },
});
