import type { QuizSummary } from '../../api/quiz';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState, Screen, ScrollContent } from '../ui';
import { NextQuizCard } from './NextQuizCard';
import { QuizReminderRow } from './QuizReminderRow';

interface NoQuizProps {
  nextQuiz: QuizSummary | undefined;
  onRefresh: () => Promise<unknown>;
}

export function NoQuiz({ nextQuiz, onRefresh }: NoQuizProps) {
  const { title, noQuiz: strings } = useLocale().quiz;
  return (
    <Screen title={title}>
      <ScrollContent onRefresh={onRefresh}>
        <EmptyState
          icon="trophy-outline"
          title={strings.title}
          message={nextQuiz ? strings.nextScheduled : strings.noneScheduled}
        />
        {nextQuiz && <NextQuizCard quiz={nextQuiz} />}
        <QuizReminderRow />
      </ScrollContent>
    </Screen>
  );
}
