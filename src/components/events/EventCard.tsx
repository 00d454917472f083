import { router } from 'expo-router';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { RewardEvent } from '../../api/events';
import { useEventSummary } from '../../hooks/events/useEventSummary';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import { Card, Column, IconTile, ProgressBar, Row, Text } from '../ui';
import { RULE_ICONS, STATUS_COLORS } from './eventStyles';

export const EVENT_CARD_HEIGHT = 88;

interface EventCardProps {
  event: RewardEvent;
  style?: StyleProp<ViewStyle>;
}

export function EventCard({ event, style }: EventCardProps) {
  const { formatSignedPoints } = useFormatter();
  const { caption } = useEventSummary(event);
  const { status, ruleKind } = event;
  const reward = formatSignedPoints(event.rewardPoints);
  const isClaimable = status === 'claimable';
  const hasProgressBar = ruleKind !== 'check_in' && (isClaimable || status === 'inProgress');

  return (
    <Card
      onPress={() => router.push(`/events/${event.id}`)}
      accessibilityLabel={`${event.title}, ${reward}, ${caption}`}
      style={[styles.card, style]}
    >
      <IconTile
        {...RULE_ICONS[ruleKind]}
        {...(status === 'claimed' && { name: 'checkmark-circle' })}
        {...((status === 'claimed' || status === 'ended') && { color: 'onSurfaceVariant' })}
      />
      <Column isFlexible gap="sm">
        <Column>
          <Row align="flex-start">
            <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {event.title}
            </Text>
            <Text variant="bodyStrong" color={STATUS_COLORS[status]}>
              {reward}
            </Text>
          </Row>
          <Text variant="caption">{caption}</Text>
        </Column>
        {hasProgressBar && (
          <ProgressBar
            progress={event.progress / event.target}
            color={isClaimable ? 'positive' : 'primary'}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: EVENT_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
});
