import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import { Column, ProgressBar, Row, Text } from '../ui';

interface LabelledBarProps {
  label: string;
  value: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function LabelledBar({ label, value, progress, color }: LabelledBarProps) {
  return (
    <Column gap="xs">
      <Row>
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </Row>
      <ProgressBar progress={progress} color={color} />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
