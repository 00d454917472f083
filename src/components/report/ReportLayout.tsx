import { useState, type ReactNode } from 'react';

import type { Report, ReportPeriod } from '../../api/reports';
import { useReport } from '../../hooks/report/useReport';
import { useReportPeriod } from '../../hooks/report/useReportPeriod';
import { useLocale } from '../../hooks/useLocale';
import { getAdjacentPeriod } from '../../utils/reportPeriod';
import { EmptyState, IconButton, QueryView, Screen, ScrollContent, Sheet } from '../ui';
import { PeriodControls } from './PeriodControls';
import { RangePicker } from './RangePicker';

const SKELETON_HEIGHTS = [280, 132, 156];

interface ReportLayoutProps {
  title: string;
  /** Called only for a period that has trips. */
  children: (report: Report, period: ReportPeriod) => ReactNode;
}

/** A screen with the period controls and the loading, error and empty states of a report. */
export function ReportLayout({ title, children }: ReportLayoutProps) {
  const { picker, empty } = useLocale().report;
  const [period, setPeriod] = useReportPeriod();
  const query = useReport(period);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = () => setIsPickerVisible(true);
  const showPrevious = {
    label: empty.showPrevious[period.range],
    onPress: () => setPeriod(getAdjacentPeriod(period, -1)),
  };

  return (
    <Screen
      title={title}
      headerActions={
        <IconButton
          icon="calendar-outline"
          accessibilityLabel={picker.title}
          onPress={openPicker}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <PeriodControls period={period} onChange={setPeriod} onPickRange={openPicker} />
        <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {(report) =>
            report.current.tripCount > 0 ? (
              children(report, period)
            ) : (
              <EmptyState
                icon="bar-chart-outline"
                title={empty.title}
                message={empty.message}
                action={report.previous.tripCount > 0 ? showPrevious : undefined}
              />
            )
          }
        </QueryView>
      </ScrollContent>
      <Sheet
        isVisible={isPickerVisible}
        title={picker.title}
        onClose={() => setIsPickerVisible(false)}
      >
        <RangePicker
          initialDate={period.startDate}
          onSubmit={(pickedPeriod) => {
            setPeriod(pickedPeriod);
            setIsPickerVisible(false);
          }}
        />
      </Sheet>
    </Screen>
  );
}
