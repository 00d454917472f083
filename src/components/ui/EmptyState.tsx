import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Action } from './Notice';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile name={icon} size={sizes.illustration} isRound />
      <Text variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="link" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
});
