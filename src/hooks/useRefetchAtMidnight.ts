import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useToday } from './useToday';

/** Allowances, the grade, events and the quiz change with the Seoul day, without a user action. */
export function useRefetchAtMidnight(): void {
  const queryClient = useQueryClient();
  const today = useToday();
  const previousDateRef = useRef(today);

  useEffect(() => {
    if (previousDateRef.current === today) return;
    previousDateRef.current = today;
    void queryClient.invalidateQueries();
  }, [queryClient, today]);
}
