import type { ReportPeriod } from '../../api/reports';
import { useFormatter } from '../useFormatter';
import { useToday } from '../useToday';

export function useFormatPeriod(): (period: ReportPeriod) => string {
  const { formatDate } = useFormatter();
  const currentYear = new Date(useToday()).getUTCFullYear();

  return ({ range, startDate, endDate }) => {
    if (range === 'month') return formatDate(startDate, { year: 'numeric', month: 'long' });
    const year = new Date(endDate).getUTCFullYear() === currentYear ? undefined : 'numeric';
    const endText = formatDate(endDate, { year, month: 'short', day: 'numeric' });
    return startDate === endDate ? endText : `${formatDate(startDate)} – ${endText}`;
  };
}
