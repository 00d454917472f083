import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toastAtom } from '../../state/toast';
import { sizes, spacing } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const VISIBLE_DURATION_MS = 4_000;

export function Toast() {
  const [toast, setToast] = useAtom(toastAtom);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timeoutId = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, setToast]);

  if (!toast) return null;
  const icon = toast.tone === 'positive' ? 'checkmark-circle' : 'alert-circle';
  return (
    <View role="alert" style={[styles.container, { top: insets.top + spacing.xs }]}>
      <Card border={toast.tone} style={styles.toast}>
        <Icon name={icon} color={toast.tone} />
        <Text variant="bodyStrong" style={styles.text}>
          {toast.text}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.screenPadding,
    right: sizes.screenPadding,
    pointerEvents: 'none',
  },
  toast: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1 },
});
