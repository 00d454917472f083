import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Post } from '../../api/community';
import { spacing } from '../../theme';
import { Card, Column, Text } from '../ui';
import { PhotoGrid } from './PhotoGrid';
import { PostHeader } from './PostHeader';
import { PostReactions } from './PostReactions';

interface PostDetailProps {
  post: Post;
  onCommentsPress: () => void;
}

export function PostDetail({ post, onCommentsPress }: PostDetailProps) {
  const router = useRouter();
  return (
    <Card style={styles.card}>
      <Column gap="md">
        <PostHeader post={post} />
        <Text selectable>{post.body}</Text>
        <PhotoGrid
          photos={post.photos}
          onPhotoPress={(index) => router.push(`/posts/${post.id}/photos?index=${index}`)}
        />
      </Column>
      <PostReactions post={post} onCommentsPress={onCommentsPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
});
