import { StyleSheet } from 'react-native';

import type { ReportDay } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { addDays } from '../../utils/time';
import { Card, Column, Row, Stat, Text } from '../ui';
import { ModeLegend } from './ModeLegend';
import { Stepper } from './Stepper';

interface DayDetailsProps {
  day: ReportDay;
  hasPrevious: boolean;
  hasNext: boolean;
  onSelectDate: (date: string) => void;
}

/** Its arrows also reach the days of a month, whose bars are too narrow to tap precisely. */
export function DayDetails({ day, hasPrevious, hasNext, onSelectDate }: DayDetailsProps) {
  const { report } = useLocale();
  const { formatDistance, formatScore, formatWeekdayDate } = useFormatter();

  return (
    <Card background="surfaceInset" style={styles.card}>
      <Stepper
        title={formatWeekdayDate(day.date)}
        labels={report.daySteps}
        hasPrevious={hasPrevious}
        hasNext={hasNext}
        onStep={(direction) => onSelectDate(addDays(day.date, direction))}
      />
      <Column gap="sm" style={styles.values}>
        {day.tripCount === 0 ? (
          <Text variant="caption" align="center">
            {report.noTripsOnDay}
          </Text>
        ) : (
          <>
            <Row justify="space-between" isWrapping>
              <Stat label={report.distance} value={formatDistance(day.distanceKm)} />
              <Stat label={report.safetyScore} value={formatScore(day.safetyScore)} />
              <Stat label={report.ecoScore} value={formatScore(day.ecoScore)} />
            </Row>
            <ModeLegend distanceKmByMode={day.distanceKmByMode} />
          </>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  values: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
