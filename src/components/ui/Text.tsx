import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for captions and to `onSurface` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'caption' ? 'onSurfaceVariant' : 'onSurface');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[
        typography[variant],
        styles.text,
        { color: colors[colorName], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});
