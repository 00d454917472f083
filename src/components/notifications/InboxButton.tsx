import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useUnreadCount } from '../../hooks/notifications/useInbox';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { IconButton } from '../ui';
import { UnreadDot } from './UnreadDot';

export function InboxButton() {
  const { notifications } = useLocale();
  const router = useRouter();
  const unreadCount = useUnreadCount();
  const label = unreadCount > 0 ? notifications.buttonWithUnread(unreadCount) : notifications.title;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        accessibilityLabel={label}
        onPress={() => router.push('/inbox')}
      />
      {unreadCount > 0 && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
