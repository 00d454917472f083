import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from './Row';

// At a text scale of 1.
const MIN_SINGLE_ROW_WINDOW_WIDTH = 375;

interface StatGridProps {
  /** Four keyed elements. */
  children: ReactElement[];
}

/** One row, or two columns on a narrow phone and at a large text size. */
export function StatGrid({ children }: StatGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WINDOW_WIDTH;

  return (
    <Row justify="space-between" align="flex-start" isWrapping>
      {children.map((child) => (
        <View key={child.key} style={isNarrow && styles.halfWidth}>
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
});
