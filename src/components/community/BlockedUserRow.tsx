import { StyleSheet } from 'react-native';

import type { Block } from '../../api/community';
import { useUnblockUser } from '../../hooks/community/useUnblockUser';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Avatar, Button, Card, ListRow } from '../ui';

interface BlockedUserRowProps {
  block: Block;
}

export function BlockedUserRow({ block: { blockedUser, createdAt } }: BlockedUserRowProps) {
  const { blocks: text } = useLocale().community;
  const { formatDate } = useFormatter();
  const unblock = useUnblockUser(blockedUser);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar nickname={blockedUser.nickname} />}
        title={blockedUser.nickname}
        subtitle={text.blockedOn(formatDate(createdAt))}
        trailing={
          <Button
            label={text.unblock}
            accessibilityLabel={text.unblockMember(blockedUser.nickname)}
            variant="secondary"
            isCompact
            isLoading={unblock.isPending}
            onPress={() => unblock.mutate()}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
