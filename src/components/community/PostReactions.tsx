import { StyleSheet } from 'react-native';

import type { Post } from '../../api/community';
import { useLike } from '../../hooks/community/useLike';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { sizes, spacing } from '../../theme';
import { Icon, Row, Text, Touchable } from '../ui';

interface PostReactionsProps {
  post: Post;
  onCommentsPress: () => void;
}

export function PostReactions({ post, onCommentsPress }: PostReactionsProps) {
  const { post: text } = useLocale().community;
  const { formatNumber } = useFormatter();
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const likeColor = isLiked ? 'negative' : undefined;
  return (
    <Row>
      <Touchable
        onPress={toggleLike}
        aria-label={isLiked ? text.unlike(likeCount) : text.like(likeCount)}
        style={styles.reaction}
      >
        <Icon name={isLiked ? 'heart' : 'heart-outline'} color={likeColor} />
        <Text variant="caption" color={likeColor}>
          {formatNumber(likeCount)}
        </Text>
      </Touchable>
      <Touchable
        onPress={onCommentsPress}
        aria-label={text.commentCount(post.commentCount)}
        style={styles.reaction}
      >
        <Icon name="chatbubble-outline" />
        <Text variant="caption">{formatNumber(post.commentCount)}</Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  reaction: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
