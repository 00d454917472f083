import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomInsetContext } from '../../hooks/useScreenContentStyle';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  /** Usually one ScrollContent or PagedList. */
  children: ReactNode;
  /** Without a title there is no header. */
  title?: string;
  /** A tab has a large title and no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** Lets the content extend under the status bar. */
  isFullBleed?: boolean;
  headerActions?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

export function Screen({
  children,
  title,
  isTab = false,
  isFullBleed = false,
  headerActions,
  footer,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset that the footer already reserves.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: isFullBleed ? 0 : insets.top },
      ]}
    >
      {title !== undefined && <ScreenHeader title={title} isTab={isTab} actions={headerActions} />}
      <BottomInsetContext value={isTab || footer ? 0 : insets.bottom}>
        {children}
      </BottomInsetContext>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.md },
});
