import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchHomeSummary, type HomeSummary } from '../../api/reports';
import { PERSISTED_QUERY } from '../../runtime/queryCache';
import { useRuntime } from '../useRuntime';
import { useToday } from '../useToday';

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  const { api } = useRuntime();
  const today = useToday();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['home'],
    queryFn: () => fetchHomeSummary(api),
    select: (summary) => (summary.today.date < today ? resetDailyProgress(summary) : summary),
  });
}

/** The cache can outlive its day, whose points must not be shown as today's. */
function resetDailyProgress({ today, ...summary }: HomeSummary): HomeSummary {
  return {
    ...summary,
    today: { ...today, earnedPoints: 0, basePoints: 0, bonusRemainingKm: today.bonusStepKm },
  };
}
