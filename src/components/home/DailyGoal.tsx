import { Column, ProgressBar, Text } from '../ui';

interface DailyGoalProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function DailyGoal({ progress, label }: DailyGoalProps) {
  return (
    <Column gap="xs">
      <ProgressBar progress={progress} color="onPrimary" trackColor="onPrimaryTrack" />
      <Text variant="caption" color="onPrimary">
        {label}
      </Text>
    </Column>
  );
}
