import type { Quiz, QuizEntry } from '../../api/quiz';

export type PlayerStatus = 'notJoined' | 'late' | 'playing' | 'eliminated';
export type QuestionOutcome = 'right' | 'wrong' | 'timedOut' | 'watched';

/** Returns the number of revealed questions that the player got right. */
export function countRightAnswers({ revealedAnswers }: Quiz, entry: QuizEntry): number {
  return revealedAnswers.filter((answer, index) => entry.answers[index] === answer).length;
}

export function getPlayerStatus(quiz: Quiz, entry: QuizEntry | null): PlayerStatus {
  if (!entry) return quiz.revealedAnswers.length === 0 ? 'notJoined' : 'late';
  return countRightAnswers(quiz, entry) === quiz.revealedAnswers.length ? 'playing' : 'eliminated';
}

/** Returns null until the question at `index` is revealed. */
export function getQuestionOutcome(
  quiz: Quiz,
  entry: QuizEntry | null,
  index: number,
): QuestionOutcome | null {
  if (index >= quiz.revealedAnswers.length) return null;
  if (!entry || countRightAnswers(quiz, entry) < index) return 'watched';
  if (entry.answers[index] === undefined) return 'timedOut';
  return entry.answers[index] === quiz.revealedAnswers[index] ? 'right' : 'wrong';
}
