import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { durationMs, radius, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

// react-native-modal treats a duration of 0 as unset.
const NO_ANIMATION_MS = 1;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Called once the sheet is gone. Navigate or open another sheet only from here. */
  onClosed?: () => void;
  children?: ReactNode;
}

/** The only modal of the app. Closing one while opening another freezes iOS. */
export function Sheet({ isVisible, title, onClose, onClosed, children }: SheetProps) {
  const { colors } = useTheme();
  const { common } = useLocale();
  const insets = useSafeAreaInsets();
  const animationMs = useIsReducedMotion() ? NO_ANIMATION_MS : durationMs.short;
  // onModalHide fires before iOS has dismissed the view controller. Only iOS has onDismiss.
  const closedProps = Platform.OS === 'ios' ? { onDismiss: onClosed } : { onModalHide: onClosed };

  // A second tap during the closing animation must not cancel what the first one confirmed.
  function requestClose(): void {
    if (isVisible) onClose();
  }

  return (
    <Modal
      {...closedProps}
      isVisible={isVisible}
      // The built-in backdrop is a TouchableWithoutFeedback, which React 19 warns about.
      customBackdrop={
        <Pressable
          aria-hidden
          onPress={requestClose}
          style={[styles.backdrop, { backgroundColor: colors.scrim }]}
        />
      }
      onBackButtonPress={requestClose}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionOutTiming={NO_ANIMATION_MS}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
      >
        <View
          style={[styles.sheet, !isVisible && styles.closing, { backgroundColor: colors.surface }]}
        >
          <Row style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              accessibilityLabel={common.close}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  closing: { pointerEvents: 'none' },
  header: { paddingLeft: sizes.screenPadding, paddingRight: spacing.sm, paddingTop: spacing.md },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.xs },
});
