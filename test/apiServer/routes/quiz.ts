import type { Quiz, QuizQuestion, QuizState, QuizSummary, QuizToday } from '../../../src/api/quiz';
import type { ApiServer } from '../createApiServer';

export const QUIZ_START_MS = Date.parse('2027-01-11T12:30:00+09:00');
export const RIGHT_OPTION = 1;

/** Returns the timestamp `elapsedS` after the start of the test quiz. */
export function getQuizTime(elapsedS: number): string {
  return new Date(QUIZ_START_MS + elapsedS * 1000).toISOString();
}

export function buildQuizSummary(overrides: Partial<QuizSummary> = {}): QuizSummary {
  return {
    id: 'quiz-1',
    theme: 'Road safety',
    startsAt: getQuizTime(0),
    endsAt: getQuizTime(150),
    prizePool: 50_000,
    rollover: 0,
    ...overrides,
  };
}

export function buildLobbyState(overrides: Partial<Quiz> = {}, phaseEndS = 0): QuizState {
  const quiz: Quiz = {
    ...buildQuizSummary(),
    phase: 'lobby',
    questionCount: 10,
    playerCount: 1_284,
    remainingCount: 1_284,
    revealedAnswers: [],
    question: null,
    result: null,
    ...overrides,
  };
  return { quiz, upcomingQuizzes: [], phaseEndsAt: getQuizTime(phaseEndS) };
}

function buildQuestion(index: number, answerCounts: number[] | null): QuizQuestion {
  return {
    index,
    text: `Speed limit ${index + 1}?`,
    options: ['20 km/h', '30 km/h', '40 km/h', '50 km/h'],
    opensAt: getQuizTime(15 * index),
    closesAt: getQuizTime(15 * index + 10),
    answerCounts,
  };
}

export function listRightAnswers(count: number): number[] {
  return Array(count).fill(RIGHT_OPTION);
}

export function buildQuestionState(index: number): QuizState {
  const question = buildQuestion(index, null);
  const revealedAnswers = listRightAnswers(index);
  return buildLobbyState({ phase: 'question', question, revealedAnswers }, 15 * index + 11);
}

export function buildRevealState(index: number): QuizState {
  const question = buildQuestion(index, [200, 1_000, 83, 1]);
  const revealedAnswers = listRightAnswers(index + 1);
  return buildLobbyState(
    { phase: 'reveal', question, revealedAnswers, remainingCount: 1_000 },
    15 * index + 15,
  );
}

export function buildEndedState(payout: { winnerCount: number; prizeShare: number } | null) {
  const result = payout && { ...payout, questions: [buildQuestion(0, [200, 1_000, 83, 1])] };
  return buildLobbyState({ phase: 'ended', revealedAnswers: listRightAnswers(10), result }, 41_400);
}

export function buildNoQuizState(upcomingQuizzes: QuizSummary[] = []): QuizState {
  return {
    quiz: null,
    upcomingQuizzes,
    phaseEndsAt: new Date(Date.now() + 3_600_000).toISOString(),
  };
}

export function buildQuizToday(state: QuizState, answers: number[] | null = null): QuizToday {
  return { serverTime: new Date().toISOString(), state, entry: answers && { answers } };
}

export function addQuizRoutes(server: ApiServer): void {
  server.handle('get', '/quiz/today', () => buildQuizToday(buildNoQuizState()));
  server.handle('post', '/quiz/{id}/join', () => ({ answers: [] }));
  server.handle('post', '/quiz/{id}/answer', ({ body }) => ({
    answers: [...listRightAnswers(body.questionIndex), body.optionIndex],
  }));
}
