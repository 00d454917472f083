import { StyleSheet } from 'react-native';

import type { InboxMessage } from '../../api/notifications';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import type { ColorName } from '../../theme';
import { Card, Column, IconTile, Row, Text, type IconName } from '../ui';
import { UnreadDot } from './UnreadDot';

const ICON_BY_KIND: Record<InboxMessage['kind'], { name: IconName; color: ColorName }> = {
  announcement: { name: 'megaphone', color: 'primaryText' },
  community: { name: 'chatbubbles', color: 'transit' },
  coupon: { name: 'ticket', color: 'positive' },
  event: { name: 'flag', color: 'positive' },
  invite: { name: 'people', color: 'primaryText' },
  quiz: { name: 'trophy', color: 'caution' },
  support: { name: 'mail', color: 'transit' },
};

interface InboxRowProps {
  message: InboxMessage;
  nowMs: number;
  onPress: () => void;
}

export function InboxRow({ message, nowMs, onPress }: InboxRowProps) {
  const { notifications } = useLocale();
  const { formatTimeAgo } = useFormatter();
  const { kind, title, body, isRead } = message;
  const timeAgo = formatTimeAgo(message.createdAt, nowMs);
  const labelParts = [!isRead && notifications.unread, title, body, timeAgo];
  return (
    <Card onPress={onPress} accessibilityLabel={labelParts.filter(Boolean).join(', ')}>
      <Row gap="md" align="flex-start">
        <IconTile {...ICON_BY_KIND[kind]} />
        <Column gap="xxs" isFlexible>
          <Row>
            <Text variant="caption" style={styles.metadata}>
              {`${notifications.kinds[kind]} · ${timeAgo}`}
            </Text>
            {!isRead && <UnreadDot />}
          </Row>
          <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
          <Text color="onSurfaceVariant">{body}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  metadata: { flex: 1 },
});
