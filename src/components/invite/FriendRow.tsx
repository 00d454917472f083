import type { InvitedFriend } from '../../api/invites';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Avatar, ListGroup, ListRow, Text } from '../ui';

interface FriendRowProps {
  friend: InvitedFriend;
}

export function FriendRow({ friend }: FriendRowProps) {
  const { invite } = useLocale();
  const { formatDate, formatSignedPoints } = useFormatter();
  const { nickname, joinedAt, bonusPoints } = friend;
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar nickname={nickname} />}
        title={nickname}
        subtitle={invite.joinedOn(formatDate(joinedAt))}
        trailing={
          bonusPoints > 0 ? (
            <Text variant="bodyStrong" color="primaryText">
              {formatSignedPoints(bonusPoints)}
            </Text>
          ) : (
            <Text variant="caption">{invite.noBonus}</Text>
          )
        }
      />
    </ListGroup>
  );
}
