import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { opacity, radius, sizes } from '../../theme';
import { Text, Touchable } from '../ui';

interface CalendarDayProps {
  date?: DateData;
  marking?: { selected?: boolean; startingDay?: boolean; endingDay?: boolean; disabled?: boolean };
  onPress?: (date?: DateData) => void;
}

/** Replaces the calendar's own day, which is under 44 pt and has English-only labels. */
export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps) {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  if (!date) return null;
  const isEndpoint = marking.startingDay || marking.endingDay;

  return (
    <Touchable
      aria-label={formatDate(date.dateString, { month: 'long', day: 'numeric', year: 'numeric' })}
      aria-selected={marking.selected}
      disabled={marking.disabled}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        marking.selected && { backgroundColor: colors.primaryContainer },
        marking.startingDay && styles.firstDay,
        marking.endingDay && styles.lastDay,
        marking.disabled && styles.disabled,
      ]}
    >
      <View style={[styles.label, isEndpoint && { backgroundColor: colors.primary }]}>
        <Text
          variant={marking.selected ? 'bodyStrong' : 'body'}
          color={isEndpoint ? 'onPrimary' : 'onSurface'}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', height: sizes.touchTarget },
  firstDay: { borderTopLeftRadius: radius.md, borderBottomLeftRadius: radius.md },
  lastDay: { borderTopRightRadius: radius.md, borderBottomRightRadius: radius.md },
  disabled: { opacity: opacity.disabled },
  label: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
