import { StyleSheet } from 'react-native';

import type { Report } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { chartSizes, spacing } from '../../theme';
import type { DaySelection } from '../charts/DayChart';
import { ScoreLineChart } from '../charts/ScoreLineChart';
import { Card, Row, Text } from '../ui';
import { ChangeLabel } from './ChangeLabel';
import { SCORE_COLORS, type ScoreName } from './chartColors';

interface ScoreCardProps extends DaySelection {
  report: Report;
  scoreName: ScoreName;
}

export function ScoreCard({ report, scoreName, ...selection }: ScoreCardProps) {
  const strings = useLocale().report;
  const { formatScore } = useFormatter();
  const score = report.current[scoreName];

  return (
    <Card style={styles.card}>
      <Text variant="caption">{strings[scoreName]}</Text>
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
          days={report.days.map((day) => ({ date: day.date, score: day[scoreName] }))}
          color={SCORE_COLORS[scoreName]}
          height={chartSizes.smallHeight}
          {...selection}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xxs },
});
