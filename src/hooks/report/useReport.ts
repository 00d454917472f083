import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchReport, type Report, type ReportPeriod } from '../../api/reports';
import { PERSISTED_QUERY } from '../../runtime/queryCache';
import { useRuntime } from '../useRuntime';
import { useToday } from '../useToday';

/** Only the current week and month are kept for offline use, which bounds the stored cache. */
export function useReport(period: ReportPeriod): UseQueryResult<Report> {
  const { api, queryClient } = useRuntime();
  const today = useToday();
  const { range, startDate, endDate } = period;
  const isCurrent = range !== 'custom' && startDate <= today && today <= endDate;

  useEffect(() => {
    if (!isCurrent) return;
    queryClient.removeQueries({
      queryKey: ['report', 'current', range],
      predicate: ({ queryKey }) => !queryKey.includes(startDate),
    });
  }, [queryClient, isCurrent, range, startDate]);

  return useQuery({
    ...(isCurrent && PERSISTED_QUERY),
    queryKey: ['report', isCurrent ? 'current' : 'selected', range, startDate, endDate],
    queryFn: () => fetchReport(api, { range, startDate, endDate }),
  });
}
