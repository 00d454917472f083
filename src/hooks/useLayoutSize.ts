import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of the view that receives `onLayout`; 0 × 0 before its first layout. */
export function useLayoutSize(): LayoutSize {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  return {
    width,
    height,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is covered by another one can report an empty layout.
      if (layout.width > 0) setLayout(layout);
    },
  };
}
