import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { HOUR_MS } from '../../utils/time';
import { Text } from '../ui';

interface DayTitleProps {
  date: string;
}

export function DayTitle({ date }: DayTitleProps) {
  const { formatDay } = useFormatter();
  const nowMs = useNow(HOUR_MS);
  return (
    <Text variant="bodyStrong" role="heading">
      {formatDay(date, nowMs)}
    </Text>
  );
}
