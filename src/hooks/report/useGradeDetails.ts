import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchGradeDetails, type GradeDetails } from '../../api/reports';
import { PERSISTED_QUERY } from '../../runtime/queryCache';
import { useRuntime } from '../useRuntime';

export function useGradeDetails(): UseQueryResult<GradeDetails> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['grade'],
    queryFn: () => fetchGradeDetails(api),
  });
}
