import type { Ticket } from '../../api/support';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Card, Column, Icon, Row, Text } from '../ui';

interface ReplyCardProps {
  reply: Ticket['replies'][number];
}

export function ReplyCard({ reply }: ReplyCardProps) {
  const { support } = useLocale();
  const { formatDateTime } = useFormatter();
  return (
    <Card background="primaryContainer">
      <Row>
        <Icon name="headset" color="primaryText" />
        <Column isFlexible>
          <Text variant="captionStrong" color="primaryText">
            {support.replyAuthor}
          </Text>
        </Column>
        <Text variant="caption">{formatDateTime(reply.createdAt)}</Text>
      </Row>
      <Text selectable>{reply.body}</Text>
    </Card>
  );
}
