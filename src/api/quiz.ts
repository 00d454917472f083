import type { ApiClient, RequestOptions } from './client';
import type { Schemas } from './types';

export type Quiz = Schemas['QuizResponse'];
export type QuizAnswer = Schemas['QuizAnswerRequest'];
export type QuizEntry = Schemas['QuizEntryResponse'];
export type QuizQuestion = Schemas['QuizQuestionResponse'];
export type QuizResult = Schemas['QuizResultResponse'];
export type QuizState = Schemas['QuizState'];
export type QuizSummary = Schemas['QuizSummaryResponse'];
export type QuizToday = Schemas['QuizTodayResponse'];
export type QuizSocketMessage = Omit<QuizToday, 'entry'>;

export const QUIZ_SOCKET_PATH = '/quiz/socket';

export function fetchQuizToday(api: ApiClient, options?: RequestOptions): Promise<QuizToday> {
  return api.get('/quiz/today', options);
}

export function joinQuiz(api: ApiClient, id: string): Promise<QuizEntry> {
  return api.post('/quiz/{id}/join', { path: { id } });
}

/** Makes one attempt; the caller retries while the question is open. */
export function sendQuizAnswer(api: ApiClient, id: string, body: QuizAnswer): Promise<QuizEntry> {
  return api.post('/quiz/{id}/answer', { path: { id }, body, shouldRetry: false });
}
