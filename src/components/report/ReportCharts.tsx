import { useState } from 'react';

import type { Report } from '../../api/reports';
import { Row } from '../ui';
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

  return (
    <>
      <DistanceCard report={report} {...selection} />
      <Row gap="md" align="stretch">
        <ScoreCard report={report} scoreName="safetyScore" {...selection} />
        <ScoreCard report={report} scoreName="ecoScore" {...selection} />
      </Row>
    </>
  );
}
