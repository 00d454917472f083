import { getSeoulDate, HOUR_MS } from '../utils/time';
import { useNow } from './useNow';

/** The current day in Seoul as `YYYY-MM-DD`. */
export function useToday(): string {
  return getSeoulDate(useNow(HOUR_MS));
}
