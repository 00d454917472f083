import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchQuizToday, type QuizEntry, type QuizToday } from '../../api/quiz';
import type { Runtime } from '../../runtime/createRuntime';
import { PERSISTED_QUERY } from '../../runtime/queryCache';
import { useRuntime } from '../useRuntime';
import { createSnapshot, mergeEntries, mergeSnapshots, type QuizSnapshot } from './quizSnapshot';

export const QUIZ_KEY = ['quiz'];

export function getQuizQueryOptions({ api, queryClient, services }: Runtime) {
  const getSnapshot = () => queryClient.getQueryData<QuizSnapshot>(QUIZ_KEY);
  return queryOptions({
    ...PERSISTED_QUERY,
    queryKey: QUIZ_KEY,
    // Every return to the foreground measures the clock offset again.
    staleTime: 0,
    async queryFn() {
      const before = getSnapshot();
      const incoming = createSnapshot(await fetchQuizToday(api), services.clock.now());
      const current = getSnapshot();
      // Only an update that was stored during the request can be later than its response.
      return current && current !== before ? mergeSnapshots(current, incoming) : incoming;
    },
  });
}

export function useQuizSnapshot(): UseQueryResult<QuizSnapshot> {
  return useQuery(getQuizQueryOptions(useRuntime()));
}

export function storeQuizToday({ queryClient, services }: Runtime, today: QuizToday): void {
  const incoming = createSnapshot(today, services.clock.now());
  // There is no snapshot after a sign-out, and a late response must not restore one.
  queryClient.setQueryData<QuizSnapshot>(
    QUIZ_KEY,
    (current) => current && mergeSnapshots(current, incoming),
  );
}

export function storeQuizEntry({ queryClient }: Runtime, quizId: string, entry: QuizEntry): void {
  queryClient.setQueryData<QuizSnapshot>(QUIZ_KEY, (current) =>
    current?.state.quiz?.id === quizId
      ? { ...current, entry: mergeEntries(current.entry, entry) }
      : current,
  );
}
