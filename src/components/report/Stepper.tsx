import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '../ui';

interface StepperProps {
  title: string;
  labels: { previous: string; next: string };
  hasPrevious?: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function Stepper({ title, labels, hasPrevious = true, hasNext, onStep }: StepperProps) {
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-back"
        color="onSurfaceVariant"
        accessibilityLabel={labels.previous}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        color="onSurfaceVariant"
        accessibilityLabel={labels.next}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
