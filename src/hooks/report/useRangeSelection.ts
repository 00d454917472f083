import { useState } from 'react';

import type { ReportPeriod } from '../../api/reports';
import { MAX_CUSTOM_DAY_COUNT } from '../../utils/reportPeriod';
import { addDays } from '../../utils/time';
import { useToday } from '../useToday';

interface RangeSelection {
  /** Null before the first tap, and a single day until the second. */
  period: ReportPeriod | null;
  isChoosingEnd: boolean;
  lastSelectableDate: string;
  selectDate(date: string): void;
}

export function useRangeSelection(): RangeSelection {
  const today = useToday();
  const [period, setPeriod] = useState<ReportPeriod | null>(null);
  const isChoosingEnd = period !== null && period.startDate === period.endDate;
  const lastDateInLimit = isChoosingEnd
    ? addDays(period.startDate, MAX_CUSTOM_DAY_COUNT - 1)
    : today;

  return {
    period,
    isChoosingEnd,
    lastSelectableDate: lastDateInLimit < today ? lastDateInLimit : today,
    selectDate(date) {
      if (isChoosingEnd && date === period.startDate) return setPeriod(null);
      const startDate = isChoosingEnd && date > period.startDate ? period.startDate : date;
      setPeriod({ range: 'custom', startDate, endDate: date });
    },
  };
}
