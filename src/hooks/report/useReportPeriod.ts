import { useLocalSearchParams, useRouter } from 'expo-router';

import type { ReportPeriod } from '../../api/reports';
import { parsePeriod } from '../../utils/reportPeriod';
import { useToday } from '../useToday';

/** The period is kept in the route parameters, so that a link can name it. */
export function useReportPeriod(): [ReportPeriod, (period: ReportPeriod) => void] {
  const router = useRouter();
  const period = parsePeriod(useLocalSearchParams(), useToday());
  return [period, (nextPeriod) => router.setParams(nextPeriod)];
}
