import type { ReportPeriod } from '../../api/reports';
import { useFormatter } from '../useFormatter';
import { useToday } from '../useToday';

const DATE_WITH_YEAR = { year: '2-digit', month: 'numeric', day: 'numeric' } as const;

export function useFormatPeriod(): (period: ReportPeriod) => string {
  const { formatDate } = useFormatter();
  const currentYear = new Date(useToday()).getUTCFullYear();

  return ({ range, startDate, endDate }) => {
    if (range === 'month') return formatDate(startDate, { year: 'numeric', month: 'long' });
    const options = new Date(endDate).getUTCFullYear() === currentYear ? undefined : DATE_WITH_YEAR;
    const dates = startDate === endDate ? [startDate] : [startDate, endDate];
    return dates.map((date) => formatDate(date, options)).join(' – ');
  };
}
