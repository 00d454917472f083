import { useKeepAwake } from 'expo-keep-awake';

import { LeaveQuizSheet } from '../components/quiz/LeaveQuizSheet';
import { QuizContent } from '../components/quiz/QuizContent';
import { ErrorState, Screen, ScrollContent, Skeleton } from '../components/ui';
import { getPlayerStatus } from '../hooks/quiz/playerStatus';
import { useLiveQuiz } from '../hooks/quiz/useLiveQuiz';
import { useQuizAnswer } from '../hooks/quiz/useQuizAnswer';
import { useLocale } from '../hooks/useLocale';

const SKELETON_HEIGHTS = [172, 82, 56, 200];

export function QuizScreen() {
  // The release of a wake lock that the system refused would otherwise be an unhandled rejection.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { title } = useLocale().quiz;
  const { snapshot, error, refresh } = useLiveQuiz();
  const answering = useQuizAnswer(snapshot);
  const quiz = snapshot?.state.quiz;
  const entry = snapshot?.entry ?? null;
  const hasQuestionsToAnswer =
    !!quiz?.question &&
    getPlayerStatus(quiz, entry) === 'playing' &&
    entry?.answers.length !== quiz.questionCount;

  return (
    <>
      {snapshot ? (
        <QuizContent snapshot={snapshot} answering={answering} onRefresh={refresh} />
      ) : (
        <Screen title={title}>
          <ScrollContent>
            {error ? (
              <ErrorState error={error} onRetry={refresh} />
            ) : (
              <Skeleton heights={SKELETON_HEIGHTS} />
            )}
          </ScrollContent>
        </Screen>
      )}
      <LeaveQuizSheet isPlaying={hasQuestionsToAnswer} />
    </>
  );
}
