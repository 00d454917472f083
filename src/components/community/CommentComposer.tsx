import type { Ref } from 'react';
import { ActivityIndicator, StyleSheet, TextInput } from 'react-native';

import { MAX_COMMENT_LENGTH } from '../../api/community';
import { useCommentComposer } from '../../hooks/community/useCommentComposer';
import { useAllowances } from '../../hooks/community/useCommunityQueries';
import { useLabelWithPoints } from '../../hooks/community/useLabelWithPoints';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { MAX_FONT_SCALE, radius, sizes, spacing, typography } from '../../theme';
import { ErrorText, IconButton, Row } from '../ui';

const MAX_VISIBLE_LINE_COUNT = 5;

interface CommentComposerProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: () => void;
}

export function CommentComposer({ postId, inputRef, onSent }: CommentComposerProps) {
  const { comments: text } = useLocale().community;
  const { colors, isDark } = useTheme();
  const labelWithPoints = useLabelWithPoints();
  const nextPoints = useAllowances().data?.comment.nextPoints;
  const composer = useCommentComposer(postId, onSent);
  const lengthError =
    composer.characterCount > MAX_COMMENT_LENGTH
      ? text.tooLong(composer.characterCount, MAX_COMMENT_LENGTH)
      : null;

  return (
    <>
      <ErrorText error={lengthError ?? composer.error} />
      <Row align="flex-end">
        <TextInput
          ref={inputRef}
          multiline
          numberOfLines={composer.body === '' ? 1 : undefined}
          aria-label={text.label}
          placeholder={labelWithPoints(text.placeholder, nextPoints)}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={composer.body}
          onChangeText={composer.setBody}
          style={[
            styles.input,
            {
              color: colors.onSurface,
              backgroundColor: colors.surface,
              borderColor: lengthError ? colors.negative : colors.outline,
            },
          ]}
        />
        {composer.isSending ? (
          <ActivityIndicator
            color={colors.primaryText}
            aria-label={text.sending}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            color="onPrimary"
            background="primary"
            accessibilityLabel={text.send}
            isDisabled={!composer.canSend}
            onPress={composer.send}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: typography.body.lineHeight * MAX_VISIBLE_LINE_COUNT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.xl,
    borderWidth: sizes.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
