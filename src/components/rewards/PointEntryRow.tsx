import { router, type Href } from 'expo-router';

import type { PointEntry } from '../../api/ledger';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { IconTile, ListRow, Text, type IconName } from '../ui';

const ICON_BY_REASON: Record<PointEntry['reason'], IconName> = {
  trip: 'navigate',
  bonus: 'sparkles',
  quiz: 'trophy',
  community: 'chatbubbles',
  invite: 'people',
  event: 'flag',
  redeem: 'ticket',
  reversal: 'arrow-undo',
};

interface PointEntryRowProps {
  entry: PointEntry;
}

export function PointEntryRow({ entry }: PointEntryRowProps) {
  const { kinds } = useLocale().rewards.entries;
  const { formatSignedPoints, formatTime } = useFormatter();
  const color = entry.amount > 0 ? 'primaryText' : 'onSurface';
  const time = formatTime(entry.createdAt);
  const sourceHref = getSourceHref(entry);
  return (
    <ListRow
      leading={<IconTile name={ICON_BY_REASON[entry.reason]} color={color} />}
      title={entry.label ?? kinds[entry.kind]}
      subtitle={entry.label === null ? time : `${kinds[entry.kind]} · ${time}`}
      trailing={
        <Text variant="bodyStrong" color={color}>
          {formatSignedPoints(entry.amount)}
        </Text>
      }
      onPress={sourceHref && (() => router.push(sourceHref))}
    />
  );
}

/** Returns undefined for a reversal whose source was deleted or hidden. */
function getSourceHref({ kind, reason, refId }: PointEntry): Href | undefined {
  switch (reason) {
    case 'trip':
    case 'bonus':
      return `/trips/${refId}`;
    case 'community':
      return `/posts/${refId}`;
    case 'event':
      return refId === null ? '/events' : `/events/${refId}`;
    case 'quiz':
      return '/quiz';
    case 'invite':
      return '/invite';
    case 'redeem':
      return `/coupons?id=${refId}`;
    case 'reversal':
      return kind === 'redemptionRefund' ? `/coupons?id=${refId}` : undefined;
  }
}
