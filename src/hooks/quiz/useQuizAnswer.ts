import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';

import { ApiError } from '../../api/errors';
import { fetchQuizToday, sendQuizAnswer, type QuizAnswer } from '../../api/quiz';
import { SECOND_MS } from '../../utils/time';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { getPhaseRemainingMs, type QuizSnapshot } from './quizSnapshot';
import { storeQuizEntry, storeQuizToday } from './useQuizSnapshot';

const RETRY_INTERVAL_MS = 2 * SECOND_MS;

interface Submission {
  quizId: string;
  answer: QuizAnswer;
  /** The time from the tap until the end of the network grace. */
  remainingMs: number;
}

export interface QuizAnswering {
  /** The answer that the server has neither confirmed nor refused. */
  pendingAnswer: QuizAnswer | undefined;
  chooseOption(optionIndex: number): void;
}

export function useQuizAnswer(snapshot: QuizSnapshot | undefined): QuizAnswering {
  const runtime = useRuntime();
  const showError = useEffectEvent(useToast().showError);
  const [submission, setSubmission] = useState<Submission | null>(null);

  useEffect(() => {
    if (!submission) return;
    const { quizId, answer, remainingMs } = submission;
    let attemptCount = 0;
    const finishSubmission = () =>
      setSubmission((current) => (current === submission ? null : current));

    async function sendAttempt(): Promise<void> {
      // The first attempt is always sent, because only the server decides what is late.
      const isQuestionOpen = attemptCount === 0 || attemptCount * RETRY_INTERVAL_MS < remainingMs;
      attemptCount += 1;
      try {
        if (isQuestionOpen) {
          storeQuizEntry(runtime, quizId, await sendQuizAnswer(runtime.api, quizId, answer));
        } else {
          // An earlier attempt may have arrived although its response was lost.
          storeQuizToday(runtime, await fetchQuizToday(runtime.api, { shouldRetry: false }));
        }
        finishSubmission();
      } catch (error) {
        const isRefused = error instanceof ApiError && error.status < 500;
        if (!isRefused) return;
        showError(error);
        finishSubmission();
      }
    }

    void sendAttempt();
    const intervalId = setInterval(sendAttempt, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [runtime, submission]);

  function chooseOption(optionIndex: number): void {
    const quiz = snapshot?.state.quiz;
    if (!snapshot || !quiz?.question) return;
    void Haptics.selectionAsync();
    const newSubmission = {
      quizId: quiz.id,
      answer: { questionIndex: quiz.question.index, optionIndex },
      remainingMs: getPhaseRemainingMs(snapshot, runtime.services.clock.now()),
    };
    // Of two taps before the next render, the first is final.
    setSubmission((current) =>
      current?.answer.questionIndex === newSubmission.answer.questionIndex
        ? current
        : newSubmission,
    );
  }

  return { pendingAnswer: submission?.answer, chooseOption };
}
