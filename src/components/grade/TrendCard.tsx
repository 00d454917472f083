import { useState } from 'react';

import type { GradeDetails } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { chartSizes } from '../../theme';
import { DayAxis } from '../charts/DayAxis';
import { ScoreLineChart } from '../charts/ScoreLineChart';
import { SCORE_COLORS, type ScoreName } from '../report/chartColors';
import { Card, Column, Row, SegmentedControl, Text } from '../ui';

// A threshold further than this from every score would flatten the line.
const MAX_GUIDE_DISTANCE = 10;

interface TrendCardProps {
  details: GradeDetails;
}

export function TrendCard({ details: { trend, levels } }: TrendCardProps) {
  const { report } = useLocale();
  const { formatScore, formatWeekdayDate } = useFormatter();
  const [scoreName, setScoreName] = useState<ScoreName>('safetyScore');
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const days = trend.map((day) => ({ date: day.date, score: day[scoreName] }));
  const shownDay = days.find((day) => day.date === selectedDate) ?? days.at(-1);
  const gradeGuides = levels
    .filter(
      ({ minSafetyScore }) =>
        minSafetyScore > 0 &&
        days.some(
          ({ score }) => score !== null && Math.abs(score - minSafetyScore) <= MAX_GUIDE_DISTANCE,
        ),
    )
    .map(({ grade, minSafetyScore }) => ({
      score: minSafetyScore,
      label: `${grade} ${minSafetyScore}`,
    }));

  return (
    <Card>
      <SegmentedControl
        options={[
          { value: 'safetyScore', label: report.safetyScore },
          { value: 'ecoScore', label: report.ecoScore },
        ]}
        value={scoreName}
        onChange={setScoreName}
        accessibilityLabel={report.grade.trend}
      />
      {shownDay && days.some((day) => day.score !== null) ? (
        <Column gap="xs">
          <Row align="baseline">
            <Text variant="figure">{formatScore(shownDay.score)}</Text>
            <Text variant="caption">{formatWeekdayDate(shownDay.date)}</Text>
          </Row>
          <ScoreLineChart
            title={report[scoreName]}
            days={days}
            color={SCORE_COLORS[scoreName]}
            height={chartSizes.largeHeight}
            guides={scoreName === 'safetyScore' ? gradeGuides : []}
            selectedDate={shownDay.date}
            onSelectDate={setSelectedDate}
          />
          <DayAxis dates={days.map((day) => day.date)} />
        </Column>
      ) : (
        <Text color="onSurfaceVariant" align="center">
          {report.grade.noTrend[scoreName]}
        </Text>
      )}
    </Card>
  );
}
