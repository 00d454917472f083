import { DeleteAccountButton } from '../components/account/DeleteAccountButton';
import { HelpGroup } from '../components/account/HelpGroup';
import { InviteCard } from '../components/account/InviteCard';
import { ProfileCard } from '../components/account/ProfileCard';
import { SettingsGroup } from '../components/account/SettingsGroup';
import { SignOutButton } from '../components/account/SignOutButton';
import { QueryView, Row, Screen, ScrollContent } from '../components/ui';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useLocale } from '../hooks/useLocale';

const PROFILE_CARD_HEIGHT = 86;

export function MyScreen() {
  const { common } = useLocale();
  const userQuery = useCurrentUser();
  return (
    <Screen title={common.tabs.my} isTab>
      <ScrollContent onRefresh={userQuery.refetch}>
        <QueryView query={userQuery} skeletonHeights={[PROFILE_CARD_HEIGHT]}>
          {(user) => <ProfileCard user={user} />}
        </QueryView>
        <InviteCard />
        <SettingsGroup />
        <HelpGroup />
        <Row justify="space-between">
          <SignOutButton />
          <DeleteAccountButton />
        </Row>
      </ScrollContent>
    </Screen>
  );
}
