import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Post } from '../../api/community';
import { spacing } from '../../theme';
import { Card, Text, Touchable } from '../ui';
import { PhotoGrid } from './PhotoGrid';
import { PostHeader } from './PostHeader';
import { PostReactions } from './PostReactions';

const PREVIEW_LINE_COUNT = 5;

interface PostCardProps {
  post: Post;
}

export const PostCard = memo(function PostCard({ post }: PostCardProps) {
  const router = useRouter();
  const openPost = () => router.push(`/posts/${post.id}`);
  return (
    <Card style={styles.card}>
      <Touchable onPress={openPost} style={styles.preview}>
        <PostHeader post={post} />
        <Text numberOfLines={PREVIEW_LINE_COUNT}>{post.body}</Text>
        <PhotoGrid photos={post.photos} />
      </Touchable>
      <PostReactions post={post} onCommentsPress={openPost} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  preview: { gap: spacing.md },
});
