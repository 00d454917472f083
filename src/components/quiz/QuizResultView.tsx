import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Quiz, QuizEntry, QuizResult, QuizSummary } from '../../api/quiz';
import { getPlayerStatus, getQuestionOutcome } from '../../hooks/quiz/playerStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Card, Icon, ListGroup, ListRow, Row, SectionHeader, Stat } from '../ui';
import { NextQuizCard } from './NextQuizCard';
import { OUTCOME_STYLES } from './outcomeStyles';
import { QuizReminderRow } from './QuizReminderRow';
import { ResultHero } from './ResultHero';

interface QuizResultViewProps {
  quiz: Quiz;
  result: QuizResult;
  entry: QuizEntry | null;
  nextQuiz: QuizSummary | undefined;
}

export function QuizResultView({ quiz, result, entry, nextQuiz }: QuizResultViewProps) {
  const { players, result: strings } = useLocale().quiz;
  const { formatNumber, formatPoints } = useFormatter();
  const queryClient = useQueryClient();
  const isWinner = getPlayerStatus(quiz, entry) === 'playing';

  // The prize changes the balance, the history and today's points.
  useEffect(() => {
    if (isWinner) void queryClient.invalidateQueries();
  }, [isWinner, queryClient]);

  return (
    <>
      <ResultHero quiz={quiz} result={result} entry={entry} />
      <Card>
        <Row justify="space-between" isWrapping>
          <Stat label={players} value={formatNumber(quiz.playerCount)} />
          <Stat label={strings.winners} value={formatNumber(result.winnerCount)} />
          <Stat label={strings.prizeShare} value={formatPoints(result.prizeShare)} />
        </Row>
      </Card>
      {nextQuiz && <NextQuizCard quiz={nextQuiz} />}
      <QuizReminderRow />

      <SectionHeader title={strings.reviewTitle} />
      <ListGroup>
        {result.questions.map(({ index, text, options }) => {
          const outcome = getQuestionOutcome(quiz, entry, index) ?? 'watched';
          const rightOption = options.find((_, option) => option === quiz.revealedAnswers[index]);
          const { icon, color } = OUTCOME_STYLES[outcome];
          return (
            <ListRow
              key={index}
              title={`${index + 1}. ${text}`}
              subtitle={strings.rightAnswer(rightOption ?? '')}
              trailing={outcome !== 'watched' && <Icon name={icon} color={color} />}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
