import { router } from 'expo-router';

import { useLocale } from '../../hooks/useLocale';
import { iconSize } from '../../theme';
import { Card, Column, Icon, Row, Text } from '../ui';

export function EarnCard() {
  const { card } = useLocale().rewards.earn;
  return (
    <Card background="primaryContainer" onPress={() => router.push('/earn')}>
      <Row gap="md">
        <Icon name="navigate" color="primaryText" size={iconSize.lg} />
        <Column isFlexible>
          <Text variant="bodyStrong">{card.title}</Text>
          <Text variant="caption">{card.message}</Text>
        </Column>
        <Icon name="chevron-forward" size={iconSize.sm} />
      </Row>
    </Card>
  );
}
