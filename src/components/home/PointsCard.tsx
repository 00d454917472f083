import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { HomeSummary } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { iconSize, spacing } from '../../theme';
import { Card, Column, Icon, Row, Text } from '../ui';
import { DailyGoal } from './DailyGoal';

interface PointsCardProps {
  summary: HomeSummary;
}

export function PointsCard({ summary: { today, pointsBalance } }: PointsCardProps) {
  const { home } = useLocale();
  const { formatPoints, formatRemainingDistance, formatSignedPoints } = useFormatter();
  const router = useRouter();
  const balance = formatPoints(pointsBalance);
  const cap = formatPoints(today.basePointsCap);

  return (
    <Card background="primary" onPress={() => router.navigate('/rewards')} style={styles.card}>
      <Column>
        <Row justify="space-between" isWrapping>
          <Text variant="caption" color="onPrimary">
            {home.todaysPoints}
          </Text>
          <Row gap="xxs">
            <Text variant="bodyStrong" color="onPrimary" aria-label={home.balance(balance)}>
              {balance}
            </Text>
            <Icon name="chevron-forward" color="onPrimary" size={iconSize.sm} />
          </Row>
        </Row>
        <Text variant="display" color="onPrimary">
          {formatSignedPoints(today.earnedPoints)}
        </Text>
      </Column>
      <DailyGoal
        progress={1 - today.bonusRemainingKm / today.bonusStepKm}
        label={home.nextBonus(
          formatRemainingDistance(today.bonusRemainingKm),
          formatSignedPoints(today.bonusPoints),
        )}
      />
      <DailyGoal
        progress={today.basePoints / today.basePointsCap}
        label={
          today.basePoints < today.basePointsCap
            ? home.capProgress(today.basePoints, cap)
            : home.capReached(cap)
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
});
