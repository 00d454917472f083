import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Quiz, QuizEntry, QuizResult, QuizSummary } from '../../api/quiz';
import { getPlayerStatus } from '../../hooks/quiz/playerStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Card, ListGroup, Row, SectionHeader, Stat } from '../ui';
import { AnswerReviewRow } from './AnswerReviewRow';
import { NextQuizCard } from './NextQuizCard';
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
        {result.questions.map((question) => (
          <AnswerReviewRow key={question.index} quiz={quiz} question={question} entry={entry} />
        ))}
      </ListGroup>
    </>
  );
}
