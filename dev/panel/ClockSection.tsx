import { SectionHeader, Text } from '../../src/components/ui';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useNow } from '../../src/hooks/useNow';
import { useRuntime } from '../../src/hooks/useRuntime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { ActionButtons } from './ActionButtons';
import type { SectionProps } from './sectionProps';

export function ClockSection({ clock }: SectionProps) {
  const { queryClient } = useRuntime();
  const { formatWeekdayDate, formatTime } = useFormatter();
  const nowMs = useNow(MINUTE_MS);

  async function advanceClock(durationMs: number): Promise<void> {
    await clock.setTime(clock.now() + durationMs);
    await queryClient.invalidateQueries();
  }

  return (
    <>
      <SectionHeader
        title="Clock"
        trailing={
          <Text variant="caption">{`${formatWeekdayDate(nowMs)} ${formatTime(nowMs)}`}</Text>
        }
      />
      <ActionButtons
        actions={[
          { label: '+1 hour', run: () => advanceClock(HOUR_MS) },
          { label: '+1 day', run: () => advanceClock(DAY_MS) },
          { label: '+31 days', run: () => advanceClock(31 * DAY_MS) },
        ]}
      />
    </>
  );
}
