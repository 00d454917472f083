import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { iconSize, opacity, radius, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> extends SelectionProps<Value> {
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isDisabled = false,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.surfaceInset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, isDisabled && !isSelected && styles.disabled]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              {option.icon && <Icon name={option.icon} color={color} size={iconSize.sm} />}
              <Text variant="captionStrong" color={color} align="center" style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacity.disabled },
  track: { flexDirection: 'row', borderRadius: radius.full },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
