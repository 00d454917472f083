import { CarbonByModeCard } from '../components/report/CarbonByModeCard';
import { CarbonInsights } from '../components/report/CarbonInsights';
import { CarbonSavingCard } from '../components/report/CarbonSavingCard';
import { EcoScoreExplanation } from '../components/report/EcoScoreExplanation';
import { ReportLayout } from '../components/report/ReportLayout';
import { useLocale } from '../hooks/useLocale';

export function CarbonReportScreen() {
  const { title } = useLocale().report.carbon;
  return (
    <ReportLayout title={title}>
      {(report) => {
        const explanation = <EcoScoreExplanation summary={report.current} />;
        // A score of 0 looks like a fault, so its explanation comes first.
        const isScoreZero = report.current.ecoScore === 0;
        return (
          <>
            <CarbonSavingCard report={report} />
            {isScoreZero && explanation}
            <CarbonByModeCard carbon={report.current.carbon} />
            <CarbonInsights summary={report.current} />
            {!isScoreZero && explanation}
          </>
        );
      }}
    </ReportLayout>
  );
}
