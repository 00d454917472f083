import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { DAYS_PER_WEEK } from '../../utils/reportPeriod';
import { Row, Text } from '../ui';

interface DayAxisProps {
  dates: string[];
}

/** Labels each weekday of up to a week, and the first, middle and last day of a longer period. */
export function DayAxis({ dates }: DayAxisProps) {
  const { formatDate } = useFormatter();

  if (dates.length <= DAYS_PER_WEEK) {
    return (
      <Row aria-hidden style={styles.weekdays}>
        {dates.map((date) => (
          <Text key={date} variant="caption" align="center" style={styles.weekday}>
            {formatDate(date, { weekday: 'narrow' })}
          </Text>
        ))}
      </Row>
    );
  }
  const labelledIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];
  return (
    <Row aria-hidden justify="space-between">
      {dates
        .filter((_, index) => labelledIndexes.includes(index))
        .map((date) => (
          <Text key={date} variant="caption">
            {formatDate(date)}
          </Text>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  weekdays: { gap: 0 },
  weekday: { flex: 1 },
});
