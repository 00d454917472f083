import { CarbonLinkCard } from '../components/report/CarbonLinkCard';
import { EventRatesCard } from '../components/report/EventRatesCard';
import { ReportCharts } from '../components/report/ReportCharts';
import { ReportLayout } from '../components/report/ReportLayout';
import { useLocale } from '../hooks/useLocale';

export function ReportScreen() {
  const { title } = useLocale().report;
  return (
    <ReportLayout title={title}>
      {(report, period) => (
        <>
          <ReportCharts report={report} />
          <CarbonLinkCard carbon={report.current.carbon} period={period} />
          <EventRatesCard report={report} />
        </>
      )}
    </ReportLayout>
  );
}
