import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius, sizes, spacing } from '../../theme';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A single-choice filter that scrolls from screen edge to screen edge. */
export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SelectionProps<Value>) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View
              style={[styles.chip, isSelected ? selectedStyle : { borderColor: colors.outline }]}
            >
              <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenPadding },
  content: { paddingHorizontal: sizes.screenPadding, gap: spacing.sm },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: sizes.border,
  },
});
