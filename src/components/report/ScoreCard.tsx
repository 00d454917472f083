import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Report } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { chartSizes, spacing } from '../../theme';
import { DayAxis } from '../charts/DayAxis';
import { ScoreLineChart } from '../charts/ScoreLineChart';
import { Card, Row, Text } from '../ui';
import { ChangeLabel } from './ChangeLabel';
import { SCORE_COLORS, type ScoreName } from './chartColors';

interface ScoreCardProps {
  report: Report;
  scoreName: ScoreName;
  /** Half the width and without an axis. */
  isCompact: boolean;
}

export function ScoreCard({ report, scoreName, isCompact }: ScoreCardProps) {
  const strings = useLocale().report;
  const { formatScore, formatWeekdayDate } = useFormatter();
  const [tappedDate, setTappedDate] = useState<string | null>(null);
  const score = report.current[scoreName];
  const days = report.days.map((day) => ({ date: day.date, score: day[scoreName] }));

  /** The chart has no value axis, so this text gives its scale. */
  function describeScores(): string | null {
    const selectedDay = days.find((day) => day.date === tappedDate);
    if (selectedDay && selectedDay.score !== null) {
      return `${formatWeekdayDate(selectedDay.date)} · ${selectedDay.score}`;
    }
    const dayScores = days.flatMap((day) => day.score ?? []);
    if (dayScores.length < 2) return null;
    return strings.scoreRange(Math.min(...dayScores), Math.max(...dayScores));
  }

  return (
    <Card style={[styles.card, isCompact && styles.compact]}>
      <Row justify="space-between">
        <Text variant="caption">{strings[scoreName]}</Text>
        {!isCompact && <Text variant="caption">{describeScores()}</Text>}
      </Row>
      <Row gap="xs" align="baseline">
        <Text variant="figure">{formatScore(score)}</Text>
        <ChangeLabel
          value={score}
          previousValue={report.previous[scoreName]}
          range={report.range}
        />
      </Row>
      {score === null ? (
        <Text variant="caption">{strings.noCarTrips}</Text>
      ) : (
        <ScoreLineChart
          title={strings[scoreName]}
          days={days}
          color={SCORE_COLORS[scoreName]}
          height={isCompact ? chartSizes.smallHeight : chartSizes.mediumHeight}
          selectedDate={tappedDate}
          onSelectDate={setTappedDate}
        />
      )}
      {score !== null && isCompact && <Text variant="caption">{describeScores()}</Text>}
      {score !== null && !isCompact && <DayAxis dates={days.map((day) => day.date)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  compact: { flex: 1 },
});
