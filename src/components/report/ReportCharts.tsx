import { useState } from 'react';

import type { Report } from '../../api/reports';
import { DAYS_PER_WEEK } from '../../utils/reportPeriod';
import { Row } from '../ui';
import { SCORE_NAMES } from './chartColors';
import { DistanceCard } from './DistanceCard';
import { ScoreCard } from './ScoreCard';

interface ReportChartsProps {
  report: Report;
}

/** The distance and score charts, which share one selected day. */
export function ReportCharts({ report }: ReportChartsProps) {
  const [tappedDate, setTappedDate] = useState<string | null>(null);
  const isInPeriod = report.days.some((day) => day.date === tappedDate);
  const selection = { selectedDate: isInPeriod ? tappedDate : null, onSelectDate: setTappedDate };
  const isCompact = report.days.length <= DAYS_PER_WEEK;
  const scoreCards = SCORE_NAMES.map((scoreName) => (
    <ScoreCard
      key={scoreName}
      report={report}
      scoreName={scoreName}
      isCompact={isCompact}
      {...selection}
    />
  ));

  return (
    <>
      <DistanceCard report={report} {...selection} />
      {isCompact ? (
        <Row gap="md" align="stretch">
          {scoreCards}
        </Row>
      ) : (
        scoreCards
      )}
    </>
  );
}
