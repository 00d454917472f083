import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { MINUTE_MS } from '../../utils/time';
import { Text } from '../ui';

interface TimeAgoProps {
  instant: string;
}

export function TimeAgo({ instant }: TimeAgoProps) {
  const { formatTimeAgo } = useFormatter();
  return <Text variant="caption">{formatTimeAgo(instant, useNow(MINUTE_MS))}</Text>;
}
