import { isPost, type Content } from '../../api/community';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from '../ui';

interface ContentMenuButtonProps {
  content: Content;
  onPress: (content: Content) => void;
}

export function ContentMenuButton({ content, onPress }: ContentMenuButtonProps) {
  const text = useLocale().community.actions[isPost(content) ? 'post' : 'comment'];
  return (
    <IconButton
      icon={content.isOwn ? 'trash-outline' : 'ellipsis-horizontal'}
      color="onSurfaceVariant"
      accessibilityLabel={content.isOwn ? text.delete : text.menu}
      onPress={() => onPress(content)}
    />
  );
}
