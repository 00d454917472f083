import { FriendRow } from '../components/invite/FriendRow';
import { InviteHeader } from '../components/invite/InviteHeader';
import { Button, Notice, PagedList, Screen } from '../components/ui';
import { useInviteActions } from '../hooks/invite/useInviteActions';
import { useInvites } from '../hooks/invite/useInvites';
import { useLocale } from '../hooks/useLocale';
import { listPagedItems } from '../hooks/usePagedQuery';

const SKELETON_HEIGHTS = [360, 68, 68];

export function InviteScreen() {
  const { invite } = useLocale();
  const invites = useInvites();
  const { shareInvite } = useInviteActions();
  const overview = invites.data?.pages[0];
  return (
    <Screen
      title={invite.title}
      footer={
        overview && (
          <Button label={invite.share} icon="share-outline" onPress={() => shareInvite(overview)} />
        )
      }
    >
      <PagedList
        query={invites}
        data={listPagedItems(invites.data)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FriendRow friend={item} />}
        header={overview && <InviteHeader overview={overview} />}
        skeletonHeights={SKELETON_HEIGHTS}
        emptyState={
          <Notice icon="people-outline" title={invite.emptyTitle} message={invite.emptyMessage} />
        }
      />
    </Screen>
  );
}
