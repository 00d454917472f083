import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { MAX_FONT_SCALE, radius, sizes, spacing, typography } from '../../theme';
import { countCharacters } from '../../utils/countCharacters';
import { Column } from './Column';
import { ErrorText } from './ErrorText';
import { Row } from './Row';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string | Error | null;
  /** Shows a counter. Longer text is flagged instead of cut, so that a paste loses nothing. */
  characterLimit?: number;
  isLarge?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  isLarge = false,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const { formatNumber } = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  const isOverLimit = characterCount > (characterLimit ?? Infinity);
  const restingBorder = isFocused ? colors.primaryText : colors.outline;
  const { fontFamily, fontSize } = isLarge ? typography.figure : typography.body;

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="captionStrong" color="onSurfaceVariant">
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="caption" color={isOverLimit ? 'negative' : undefined}>
            {formatNumber(characterCount)} / {formatNumber(characterLimit)}
          </Text>
        )}
      </Row>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            fontFamily,
            fontSize,
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: error || isOverLimit ? colors.negative : restingBorder,
          },
          style,
        ]}
        {...inputProps}
      />
      <ErrorText error={error} />
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: sizes.button * 3, textAlignVertical: 'top' },
});
