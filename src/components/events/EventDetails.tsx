import { StyleSheet } from 'react-native';

import type { RewardEvent } from '../../api/events';
import { getLastInstantMs, useEventSummary } from '../../hooks/events/useEventSummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { sizes, spacing } from '../../theme';
import { Card, Column, IconTile, ListGroup, ListRow, Pill, ProgressBar, Row, Text } from '../ui';
import { RULE_ICONS, STATUS_COLORS } from './eventStyles';

interface EventDetailsProps {
  event: RewardEvent;
}

export function EventDetails({ event }: EventDetailsProps) {
  const { events } = useLocale();
  const { formatSignedPoints, formatDateTime } = useFormatter();
  const { goal, progress } = useEventSummary(event);
  const isCheckIn = event.ruleKind === 'check_in';

  return (
    <>
      <Card style={styles.hero}>
        <IconTile {...RULE_ICONS[event.ruleKind]} size={sizes.illustration} isRound />
        <Pill label={events.statuses[event.status]} color={STATUS_COLORS[event.status]} />
        <Column gap="xxs">
          <Text variant="figure" role="heading" align="center">
            {event.title}
          </Text>
          <Text variant="display" color="primaryText" align="center">
            {formatSignedPoints(event.rewardPoints)}
          </Text>
        </Column>
        <Text color="onSurfaceVariant" align="center">
          {event.description}
        </Text>
      </Card>
      <Card>
        <Row justify="space-between" align="baseline" isWrapping>
          <Text variant="bodyStrong">{goal}</Text>
          {!isCheckIn && <Text variant="captionStrong">{progress}</Text>}
        </Row>
        {!isCheckIn && (
          <ProgressBar
            progress={event.progress / event.target}
            color={event.progress < event.target ? 'primary' : 'positive'}
          />
        )}
        <Text variant="caption">{events.rules[event.ruleKind].hint}</Text>
      </Card>
      <ListGroup>
        <ListRow title={events.startLabel} value={formatDateTime(event.startAt)} />
        <ListRow title={events.endLabel} value={formatDateTime(getLastInstantMs(event.endAt))} />
        {!isCheckIn && (
          <ListRow
            title={events.claimEndLabel}
            value={formatDateTime(getLastInstantMs(event.claimEndAt))}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.xxl },
});
