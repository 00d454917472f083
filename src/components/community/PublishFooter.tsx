import { useAllowances } from '../../hooks/community/useCommunityQueries';
import { useLabelWithPoints } from '../../hooks/community/useLabelWithPoints';
import type { PostEditor } from '../../hooks/community/usePostEditor';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLocale } from '../../hooks/useLocale';
import { Button, ErrorText, ProgressBar, Text } from '../ui';

interface PublishFooterProps {
  editor: PostEditor;
}

export function PublishFooter({ editor }: PublishFooterProps) {
  const { editor: text } = useLocale().community;
  const getErrorMessage = useErrorMessage();
  const labelWithPoints = useLabelWithPoints();
  const allowance = useAllowances().data?.post;
  const isUploading = editor.isPublishing && editor.draft.photoUris.length > 0;

  function renderStatus() {
    if (editor.error) return <ErrorText error={text.failed(getErrorMessage(editor.error))} />;
    if (isUploading) return <ProgressBar progress={editor.uploadProgress} />;
    if (!allowance) return null;
    const { remainingCount, dailyLimit } = allowance;
    return (
      <Text variant="caption" align="center">
        {remainingCount > 0 ? text.allowance(remainingCount) : text.allowanceUsed(dailyLimit)}
      </Text>
    );
  }

  return (
    <>
      {renderStatus()}
      <Button
        label={
          isUploading
            ? text.uploading(Math.round(editor.uploadProgress * 100))
            : labelWithPoints(text.publish, allowance?.nextPoints)
        }
        isDisabled={!editor.canPublish}
        isLoading={editor.isPublishing}
        onPress={editor.publish}
      />
    </>
  );
}
