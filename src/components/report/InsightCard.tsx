import type { ReactNode } from 'react';

import type { ColorName } from '../../theme';
import { Card, Column, IconTile, Row, Text, type IconName } from '../ui';

interface InsightCardProps {
  icon: IconName;
  color?: ColorName;
  caption?: string;
  title: string;
  message: string;
  children?: ReactNode;
}

export function InsightCard({ icon, color, caption, title, message, children }: InsightCardProps) {
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} color={color} />
        <Column isFlexible>
          {!!caption && <Text variant="caption">{caption}</Text>}
          <Text variant="bodyStrong" role="heading">
            {title}
          </Text>
        </Column>
      </Row>
      {children}
      <Text color="onSurfaceVariant">{message}</Text>
    </Card>
  );
}
