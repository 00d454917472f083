import { StyleSheet } from 'react-native';

import type { Comment, Content } from '../../api/community';
import { useLocale } from '../../hooks/useLocale';
import { sizes, spacing } from '../../theme';
import { Avatar, Column, Row, Text } from '../ui';
import { ContentMenuButton } from './ContentMenuButton';
import { TimeAgo } from './TimeAgo';

interface CommentRowProps {
  comment: Comment;
  isByPostAuthor: boolean;
  onMenuPress: (content: Content) => void;
}

export function CommentRow({ comment, isByPostAuthor, onMenuPress }: CommentRowProps) {
  const { comments: text } = useLocale().community;
  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      <Avatar nickname={comment.author.nickname} size={sizes.chip} />
      <Column gap="xxs" isFlexible style={styles.content}>
        <Row>
          <Text variant="captionStrong" numberOfLines={1} style={styles.nickname}>
            {comment.author.nickname}
          </Text>
          {isByPostAuthor && (
            <Text variant="captionStrong" color="primaryText">
              {text.postAuthor}
            </Text>
          )}
          <TimeAgo instant={comment.createdAt} />
        </Row>
        <Text selectable>{comment.body}</Text>
      </Column>
      <ContentMenuButton content={comment} onPress={onMenuPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md, paddingVertical: spacing.xs },
  content: { marginLeft: spacing.sm },
  nickname: { flexShrink: 1 },
});
