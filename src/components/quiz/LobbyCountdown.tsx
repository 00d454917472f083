import { useServerNow } from '../../hooks/quiz/useServerNow';
import { useFormatter } from '../../hooks/useFormatter';
import { SECOND_MS } from '../../utils/time';
import { Text } from '../ui';

interface LobbyCountdownProps {
  startsAt: string;
  clockOffsetMs: number;
}

export function LobbyCountdown({ startsAt, clockOffsetMs }: LobbyCountdownProps) {
  const { formatTimer } = useFormatter();
  const nowMs = useServerNow(clockOffsetMs, SECOND_MS);
  return (
    <Text variant="display" color="onPrimary" role="timer">
      {formatTimer(Date.parse(startsAt) - nowMs)}
    </Text>
  );
}
