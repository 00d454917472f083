import { BlockedUserRow } from '../components/community/BlockedUserRow';
import { EmptyState, PagedList, Screen, Text } from '../components/ui';
import { useBlocks } from '../hooks/community/useCommunityQueries';
import { useLocale } from '../hooks/useLocale';
import { listPagedItems } from '../hooks/usePagedQuery';

const SKELETON_HEIGHTS = [70, 70];

export function BlockedUsersScreen() {
  const { blocks: text } = useLocale().community;
  const query = useBlocks();
  const blocks = listPagedItems(query.data);
  return (
    <Screen title={text.title}>
      <PagedList
        query={query}
        data={blocks}
        keyExtractor={(block) => block.blockedUser.id}
        renderItem={({ item }) => <BlockedUserRow block={item} />}
        header={blocks.length > 0 && <Text color="onSurfaceVariant">{text.explanation}</Text>}
        emptyState={
          <EmptyState icon="people-outline" title={text.emptyTitle} message={text.emptyMessage} />
        }
        skeletonHeights={SKELETON_HEIGHTS}
      />
    </Screen>
  );
}
