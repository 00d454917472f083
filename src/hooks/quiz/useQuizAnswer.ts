import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';

import { ApiError } from '../../api/errors';
import { fetchQuizToday, sendQuizAnswer, type QuizAnswer } from '../../api/quiz';
import { SECOND_MS } from '../../utils/time';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import type { QuizSnapshot } from './quizSnapshot';
import { storeQuizEntry, storeQuizToday } from './useQuizSnapshot';

const RETRY_INTERVAL_MS = 2 * SECOND_MS;

interface Submission {
  quizId: string;
  answer: QuizAnswer;
  /** The end of the network grace, in phone time. */
  deadlineMs: number;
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
    const { quizId, answer, deadlineMs } = submission;
    const finishSubmission = () =>
      setSubmission((current) => (current === submission ? null : current));

    async function sendAttempt(): Promise<void> {
      try {
        if (runtime.services.clock.now() < deadlineMs) {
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
      deadlineMs: Date.parse(snapshot.state.phaseEndsAt) - snapshot.clockOffsetMs,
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
