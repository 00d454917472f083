import type { Post } from '../../api/community';
import { useLocale } from '../../hooks/useLocale';
import { Avatar, Column, Pill, Row, Text } from '../ui';
import { TimeAgo } from './TimeAgo';

interface PostHeaderProps {
  post: Post;
}

export function PostHeader({ post }: PostHeaderProps) {
  const { topics } = useLocale().community;
  return (
    <Row gap="md">
      <Avatar nickname={post.author.nickname} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {post.author.nickname}
        </Text>
        <TimeAgo instant={post.createdAt} />
      </Column>
      <Pill label={topics[post.topic]} />
    </Row>
  );
}
