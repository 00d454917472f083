import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Column, Text } from '../ui';

export function Balance() {
  const { rewards } = useLocale();
  const { formatPoints } = useFormatter();
  const user = useCurrentUser().data;
  const balance = user ? formatPoints(user.pointsBalance) : '–';
  return (
    <Column accessible aria-label={`${rewards.balance} ${balance}`}>
      <Text variant="caption">{rewards.balance}</Text>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {balance}
      </Text>
    </Column>
  );
}
