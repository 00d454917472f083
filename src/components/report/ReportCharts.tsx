import type { Report } from '../../api/reports';
import { DAYS_PER_WEEK } from '../../utils/reportPeriod';
import { Row } from '../ui';
import { SCORE_NAMES } from './chartColors';
import { DistanceCard } from './DistanceCard';
import { ScoreCard } from './ScoreCard';

interface ReportChartsProps {
  report: Report;
}

export function ReportCharts({ report }: ReportChartsProps) {
  const isCompact = report.days.length <= DAYS_PER_WEEK;
  const scoreCards = SCORE_NAMES.map((scoreName) => (
    <ScoreCard key={scoreName} report={report} scoreName={scoreName} isCompact={isCompact} />
  ));

  return (
    <>
      <DistanceCard report={report} />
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
