import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { iconSize } from '../../theme';
import { Card, Column, Icon, Text } from '../ui';

export function InviteCard() {
  const { account } = useLocale();
  const router = useRouter();
  return (
    <Card background="primaryContainer" onPress={() => router.push('/invite')} style={styles.card}>
      <Icon name="people" color="primaryText" size={iconSize.lg} />
      <Column isFlexible>
        <Text variant="bodyStrong">{account.inviteTitle}</Text>
        <Text variant="caption">{account.inviteHint}</Text>
      </Column>
      <Icon name="chevron-forward" color="onSurface" size={iconSize.sm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
