import type { Ticket } from '../../api/support';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Card, Pill, Row, Text } from '../ui';

const PREVIEW_LINE_COUNT = 2;

interface TicketCardProps {
  ticket: Ticket;
  /** A pressable card shows only the start of the text. */
  onPress?: () => void;
}

export function TicketCard({ ticket, onPress }: TicketCardProps) {
  const { support } = useLocale();
  const { formatDateTime } = useFormatter();
  return (
    <Card onPress={onPress}>
      <Row justify="space-between" isWrapping>
        <Pill
          label={support.ticketStatuses[ticket.status]}
          color={ticket.status === 'answered' ? 'primaryText' : 'onSurfaceVariant'}
        />
        <Text variant="caption">{formatDateTime(ticket.createdAt)}</Text>
      </Row>
      <Text numberOfLines={onPress && PREVIEW_LINE_COUNT}>{ticket.body}</Text>
    </Card>
  );
}
