import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme';
import { Card, Column, Text } from '../ui';

interface InviteCodeProps {
  label: string;
  code: string;
  action?: ReactNode;
}

export function InviteCode({ label, code, action }: InviteCodeProps) {
  return (
    <Card style={styles.card}>
      <Column isFlexible align={action ? undefined : 'center'}>
        <Text variant="caption">{label}</Text>
        <Text
          variant="title"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          aria-label={[...code].join(' ')}
          style={styles.code}
        >
          {code}
        </Text>
      </Column>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
  },
  code: { letterSpacing: spacing.xxs / 2 },
});
