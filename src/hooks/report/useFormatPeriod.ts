import type { ReportPeriod } from '../../api/reports';
import { useFormatter } from '../useFormatter';
import { useLocale } from '../useLocale';
import { useToday } from '../useToday';

export function useFormatPeriod(): (period: ReportPeriod) => string {
  const { report } = useLocale();
  const { formatDate } = useFormatter();
  const currentYear = getYear(useToday());

  return ({ range, startDate, endDate }) => {
    if (range === 'month') return formatDate(startDate, { year: 'numeric', month: 'long' });
    const dates = startDate === endDate ? [startDate] : [startDate, endDate];
    const text = dates.map((date) => formatDate(date)).join(' – ');
    const years = { start: getYear(startDate), end: getYear(endDate) };
    return years.end === currentYear ? text : report.datesWithYear(text, years);
  };
}

function getYear(date: string): number {
  return new Date(date).getUTCFullYear();
}
