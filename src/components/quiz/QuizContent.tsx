import type { QuizSnapshot } from '../../hooks/quiz/quizSnapshot';
import type { QuizAnswering } from '../../hooks/quiz/useQuizAnswer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState, Screen, ScrollContent } from '../ui';
import { LiveQuestion } from './LiveQuestion';
import { NoQuiz } from './NoQuiz';
import { OfflineNotice } from './OfflineNotice';
import { QuizLobby } from './QuizLobby';
import { QuizResultView } from './QuizResultView';

interface QuizContentProps {
  snapshot: QuizSnapshot;
  answering: QuizAnswering;
  onRefresh: () => Promise<unknown>;
}

/** Selects the view of the current phase. */
export function QuizContent({ snapshot, answering, onRefresh }: QuizContentProps) {
  const { title, settling } = useLocale().quiz;
  const isOnline = useIsOnline();
  const { state, entry, clockOffsetMs } = snapshot;
  const { quiz } = state;
  const [nextQuiz] = state.upcomingQuizzes;

  if (!quiz) return <NoQuiz nextQuiz={nextQuiz} onRefresh={onRefresh} />;
  if (quiz.phase === 'lobby') {
    return <QuizLobby quiz={quiz} hasJoined={entry !== null} clockOffsetMs={clockOffsetMs} />;
  }
  if (quiz.question) {
    return (
      <LiveQuestion
        quiz={quiz}
        question={quiz.question}
        entry={entry}
        clockOffsetMs={clockOffsetMs}
        {...answering}
      />
    );
  }
  return (
    <Screen title={title}>
      <ScrollContent onRefresh={onRefresh}>
        {!isOnline && <OfflineNotice />}
        {quiz.result ? (
          <QuizResultView quiz={quiz} result={quiz.result} entry={entry} nextQuiz={nextQuiz} />
        ) : (
          <EmptyState icon="hourglass-outline" {...settling} />
        )}
      </ScrollContent>
    </Screen>
  );
}
