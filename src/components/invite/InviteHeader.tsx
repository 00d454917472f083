import { StyleSheet } from 'react-native';

import type { InviteOverview } from '../../api/invites';
import { useInviteActions } from '../../hooks/invite/useInviteActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { Card, Column, IconButton, SectionHeader, Text } from '../ui';
import { InviteCode } from './InviteCode';
import { InviteIllustration } from './InviteIllustration';

interface InviteHeaderProps {
  overview: InviteOverview;
}

export function InviteHeader({ overview }: InviteHeaderProps) {
  const { invite } = useLocale();
  const { formatPoints, formatSignedPoints } = useFormatter();
  const { copyCode } = useInviteActions();
  const { code, bonusPoints, friendCount, earnedPoints } = overview;
  const summary = invite.friendSummary(friendCount, formatSignedPoints(earnedPoints));
  return (
    <>
      <Card background="primaryContainer" style={styles.card}>
        <InviteIllustration />
        <Column gap="xs">
          <Text variant="title" role="heading" align="center">
            {invite.headline(formatPoints(bonusPoints))}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {invite.explanation}
          </Text>
        </Column>
        <InviteCode
          label={invite.yourCode}
          code={code}
          action={
            <IconButton
              icon="copy-outline"
              color="primaryText"
              background="primaryContainer"
              accessibilityLabel={invite.copyCode}
              onPress={() => copyCode(overview)}
            />
          }
        />
        <Text variant="caption" align="center">
          {invite.rule}
        </Text>
      </Card>
      <SectionHeader
        title={invite.friendsTitle}
        trailing={friendCount > 0 && <Text variant="caption">{summary}</Text>}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.xxl },
});
