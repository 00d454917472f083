import { useRouter } from 'expo-router';
import { useAtom } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { PostCard } from '../components/community/PostCard';
import { Button, ChipGroup, EmptyState, PagedList, Screen } from '../components/ui';
import { useAllowances, useFeed } from '../hooks/community/useCommunityQueries';
import { useLabelWithPoints } from '../hooks/community/useLabelWithPoints';
import { useTopicOptions } from '../hooks/community/useTopicOptions';
import { useLocale } from '../hooks/useLocale';
import { listPagedItems } from '../hooks/usePagedQuery';
import { feedViewAtom, type FeedTopic } from '../state/community';
import { radius, sizes, spacing } from '../theme';

const SKELETON_HEIGHTS = [280, 156, 156];

export function CommunityScreen() {
  const { common, community } = useLocale();
  const router = useRouter();
  const labelWithPoints = useLabelWithPoints();
  const topicOptions = useTopicOptions();
  const [{ topic, publishedPostId }, setFeedView] = useAtom(feedViewAtom);
  const feed = useFeed(topic);
  const allowances = useAllowances();

  return (
    <Screen title={common.tabs.community} isTab>
      <View style={styles.topics}>
        <ChipGroup<FeedTopic>
          accessibilityLabel={community.topic}
          options={[{ value: 'all', label: community.feed.allTopics }, ...topicOptions]}
          value={topic}
          onChange={(newTopic) => setFeedView({ topic: newTopic })}
        />
      </View>
      <PagedList
        key={`${topic}:${publishedPostId}`}
        query={feed}
        data={listPagedItems(feed.data)}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => <PostCard post={item} />}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={community.feed.emptyTitle}
            message={community.feed.emptyMessage}
          />
        }
        skeletonHeights={SKELETON_HEIGHTS}
        onRefresh={() => Promise.all([feed.refetch(), allowances.refetch()])}
        contentContainerStyle={styles.list}
      />
      <Button
        label={labelWithPoints(community.feed.write, allowances.data?.post.nextPoints)}
        icon="create-outline"
        onPress={() => router.push('/posts/new')}
        style={styles.floatingButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topics: { paddingHorizontal: sizes.screenPadding },
  list: { paddingBottom: sizes.button + spacing.lg * 2 },
  floatingButton: {
    position: 'absolute',
    right: sizes.screenPadding,
    bottom: spacing.lg,
    borderRadius: radius.full,
  },
});
