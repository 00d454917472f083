import { isPost, type Content } from '../../api/community';
import type { ContentActions } from '../../hooks/community/useContentActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { ConfirmSheet, ListGroup, ListRow, Sheet } from '../ui';
import { ReportForm } from './ReportForm';

interface ContentActionSheetsProps {
  content: Content;
  actions: ContentActions;
}

export function ContentActionSheets({ content, actions }: ContentActionSheetsProps) {
  const { common, community } = useLocale();
  const { formatPoints } = useFormatter();
  const text = community.actions;
  const contentText = isPost(content) ? text.post : text.comment;
  const { nickname } = content.author;
  const { visibleSheet, report, block, deletion } = actions;
  const sheetProps = { onClose: () => actions.close(), onClosed: actions.handleClosed };
  const deleteMessage = content.pointsAwarded
    ? `${contentText.deleteMessage} ${text.pointsTakenBack(formatPoints(content.pointsAwarded))}`
    : contentText.deleteMessage;

  return (
    <>
      <Sheet {...sheetProps} isVisible={visibleSheet === 'menu'} title={contentText.by(nickname)}>
        <ListGroup>
          <ListRow
            icon="flag-outline"
            title={contentText.report}
            onPress={() => actions.close('report')}
          />
          <ListRow
            icon="ban-outline"
            color="negative"
            title={text.blockMember(nickname)}
            onPress={() => actions.close('block')}
          />
        </ListGroup>
      </Sheet>
      <Sheet {...sheetProps} isVisible={visibleSheet === 'report'} title={contentText.report}>
        <ReportForm
          isSending={report.isPending}
          error={report.error}
          onSubmit={(reason) => report.mutate({ content, reason })}
        />
      </Sheet>
      <ConfirmSheet
        {...sheetProps}
        isVisible={visibleSheet === 'block'}
        title={text.blockTitle(nickname)}
        message={text.blockMessage}
        confirmLabel={text.block}
        isConfirming={block.isPending}
        error={block.error}
        onConfirm={() => block.mutate(content)}
      />
      <ConfirmSheet
        {...sheetProps}
        isVisible={visibleSheet === 'delete'}
        title={contentText.deleteTitle}
        message={deleteMessage}
        confirmLabel={common.delete}
        isConfirming={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(content)}
      />
    </>
  );
}
