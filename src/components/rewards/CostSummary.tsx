import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { Card, Divider, Row, Text } from '../ui';

interface CostSummaryProps {
  balance: number;
  costPoints: number;
}

export function CostSummary({ balance, costPoints }: CostSummaryProps) {
  const { rewards } = useLocale();
  const { formatPoints } = useFormatter();

  function renderAmount(label: string, points: number) {
    return (
      <Row justify="space-between" isWrapping>
        <Text color="onSurfaceVariant">{label}</Text>
        <Text variant="bodyStrong">{formatPoints(points)}</Text>
      </Row>
    );
  }

  return (
    <Card style={styles.card}>
      {renderAmount(rewards.balance, balance)}
      {renderAmount(rewards.redeem.cost, costPoints)}
      <Divider />
      {balance < costPoints
        ? renderAmount(rewards.redeem.missingPoints, costPoints - balance)
        : renderAmount(rewards.redeem.balanceAfter, balance - costPoints)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
