import type { PlayerStatus } from '../../hooks/quiz/playerStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { Notice, Text } from '../ui';
import { OfflineNotice } from './OfflineNotice';

interface LiveFooterProps {
  status: PlayerStatus;
  prizePool: number;
}

export function LiveFooter({ status, prizePool }: LiveFooterProps) {
  const { live: strings } = useLocale().quiz;
  const { formatPoints } = useFormatter();
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineNotice />;
  if (status === 'late' || status === 'eliminated') {
    return <Notice icon="eye-outline" {...strings.watching[status]} />;
  }
  return (
    <Text variant="caption" align="center">
      {status === 'notJoined'
        ? strings.answerToJoin
        : strings.survivorsShare(formatPoints(prizePool))}
    </Text>
  );
}
