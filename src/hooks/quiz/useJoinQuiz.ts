import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { joinQuiz, type QuizEntry } from '../../api/quiz';
import { useRuntime } from '../useRuntime';
import { storeQuizEntry } from './useQuizSnapshot';

export function useJoinQuiz(quizId: string): UseMutationResult<QuizEntry, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => joinQuiz(runtime.api, quizId),
    onSuccess: (entry) => storeQuizEntry(runtime, quizId, entry),
  });
}
