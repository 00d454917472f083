import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_POST_LENGTH } from '../api/community';
import { PhotoAttachments } from '../components/community/PhotoAttachments';
import { PublishFooter } from '../components/community/PublishFooter';
import {
  Button,
  ChipGroup,
  Column,
  ConfirmSheet,
  Screen,
  ScrollContent,
  Text,
  TextField,
} from '../components/ui';
import { usePostEditor } from '../hooks/community/usePostEditor';
import { useTopicOptions } from '../hooks/community/useTopicOptions';
import { useLocale } from '../hooks/useLocale';
import { spacing } from '../theme';

export function PostEditorScreen() {
  const { community } = useLocale();
  const text = community.editor;
  const topicOptions = useTopicOptions();
  const editor = usePostEditor();
  const { draft, isPublishing } = editor;
  const [isDiscardSheetVisible, setIsDiscardSheetVisible] = useState(false);
  const hasContent = draft.body !== '' || draft.photoUris.length > 0;

  return (
    <Screen
      title={text.title}
      headerActions={
        hasContent &&
        !isPublishing && (
          <Button
            label={text.discard}
            accessibilityLabel={text.discardDraft}
            variant="link"
            isCompact
            onPress={() => setIsDiscardSheetVisible(true)}
          />
        )
      }
      footer={<PublishFooter editor={editor} />}
    >
      <ScrollContent style={styles.content}>
        <Column>
          <Text variant="captionStrong" color="onSurfaceVariant">
            {community.topic}
          </Text>
          <ChipGroup
            accessibilityLabel={community.topic}
            options={topicOptions}
            value={editor.topic}
            onChange={(topic) => !isPublishing && editor.updateDraft({ topic })}
          />
        </Column>
        <TextField
          label={text.bodyLabel}
          placeholder={text.placeholders[editor.topic]}
          hint={hasContent ? text.draftSaved : text.guideline}
          multiline
          readOnly={isPublishing}
          characterLimit={MAX_POST_LENGTH}
          value={draft.body}
          onChangeText={(body) => editor.updateDraft({ body })}
        />
        <PhotoAttachments
          photoUris={draft.photoUris}
          isLocked={isPublishing}
          onChange={editor.updatePhotos}
        />
      </ScrollContent>
      <ConfirmSheet
        isVisible={isDiscardSheetVisible}
        title={text.discardTitle}
        message={text.discardMessage}
        confirmLabel={text.discard}
        onClose={() => setIsDiscardSheetVisible(false)}
        onConfirm={() => {
          editor.discardDraft();
          setIsDiscardSheetVisible(false);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
