import { Column, IconButton, Row, Text } from '../ui';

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
      {/* The native Text ignores aria-live. */}
      <Column isFlexible aria-live="polite">
        <Text variant="bodyStrong" align="center">
          {title}
        </Text>
      </Column>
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
