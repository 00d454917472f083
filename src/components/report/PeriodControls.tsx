import type { ReportPeriod, ReportRange } from '../../api/reports';
import { useFormatPeriod } from '../../hooks/report/useFormatPeriod';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { getAdjacentPeriod, getCalendarPeriod } from '../../utils/reportPeriod';
import { Column, SegmentedControl } from '../ui';
import { Stepper } from './Stepper';

interface PeriodControlsProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
  onPickRange: () => void;
}

export function PeriodControls({ period, onChange, onPickRange }: PeriodControlsProps) {
  const { report } = useLocale();
  const formatPeriod = useFormatPeriod();
  const today = useToday();
  const ranges: ReportRange[] =
    period.range === 'custom' ? ['week', 'month', 'custom'] : ['week', 'month'];
  const isPast = period.endDate < today;

  function changeRange(range: ReportRange): void {
    if (range === 'custom') onPickRange();
    else onChange(getCalendarPeriod(range, isPast ? period.endDate : today));
  }

  return (
    <Column gap="xs">
      <SegmentedControl
        options={ranges.map((value) => ({ value, label: report.ranges[value] }))}
        value={period.range}
        onChange={changeRange}
        accessibilityLabel={report.rangeLabel}
      />
      <Stepper
        title={formatPeriod(period)}
        labels={report.periodSteps}
        hasNext={isPast}
        onStep={(direction) => onChange(getAdjacentPeriod(period, direction))}
      />
    </Column>
  );
}
