import { expect, type APIRequestContext } from '@playwright/test';

import type { Phone } from './Phone';

const QUESTION_INTERVAL_S = 15;
const REVEAL_DELAY_S = 11;
export const QUESTION_COUNT = 10;

/** Starts the next quiz on the dev server and moves its clock from phase to phase. */
export async function startQuiz(api: APIRequestContext, data = {}) {
  const response = await api.post('/dev/quiz/start', { data: { leadTimeS: 3_600, ...data } });
  const { quizId, startsAt, answers } = await response.json();

  async function setElapsed(elapsedS: number) {
    const now = new Date(Date.parse(startsAt) + elapsedS * 1000).toISOString();
    await expect(await api.put('/dev/clock', { data: { now } })).toBeOK();
  }

  return {
    id: quizId,
    rightAnswers: answers,
    getWrongAnswer: (index: number) => (answers[index] + 1) % 4,
    openQuestion: (index: number) => setElapsed(index * QUESTION_INTERVAL_S),
    revealQuestion: (index: number) => setElapsed(index * QUESTION_INTERVAL_S + REVEAL_DELAY_S),
    finish: () => setElapsed(QUESTION_COUNT * QUESTION_INTERVAL_S),
  };
}

/** Waits for the question at `index`, presses an option and waits for the confirmation. */
export async function answerQuestion(phone: Phone, strings, index: number, optionIndex: number) {
  const { questionNumber, lockedIn } = strings.quiz.live;
  await expect(phone.page.getByText(questionNumber(index + 1, QUESTION_COUNT))).toBeVisible();
  await phone.page.getByRole('list').getByRole('button').nth(optionIndex).click();
  await expect(phone.getText(lockedIn)).toBeVisible();
}

/** Keeps the phone on system time, so that it learns the server's time only from the quiz. */
export async function detachPhoneClock({ page }: Phone) {
  await page.route('**/dev/clock', (route) => route.fulfill({ json: { now: new Date() } }));
}
