import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLocale } from '../../hooks/useLocale';
import { sizes, spacing } from '../../theme';
import { InboxButton } from '../notifications/InboxButton';
import { Row, Text } from '../ui';
import { TrackingPill } from './TrackingPill';

export function HomeHeader() {
  const { common, home } = useLocale();
  const { data: user } = useCurrentUser();

  return (
    <Row gap="xs" style={styles.header}>
      {/* The pill moves to a second line when the nickname or the text size needs the width. */}
      <Row gap="xs" justify="space-between" isWrapping style={styles.greeting}>
        <Text variant="title" role="heading" numberOfLines={1}>
          {user ? home.greeting(user.nickname) : common.appName}
        </Text>
        <TrackingPill />
      </Row>
      <InboxButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.tabBar, paddingLeft: sizes.screenPadding, paddingRight: spacing.sm },
  greeting: { flex: 1, paddingVertical: spacing.sm },
});
