import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { answerQuestion, detachPhoneClock, QUESTION_COUNT, startQuiz } from '../support/quiz';

function getLanguage(locale: string): string {
  return locale.slice(0, 2);
}

test('a winning quiz', async ({ api, locale, page, phone, strings }) => {
  const { lobby, live, leave, result } = strings.quiz;
  const quiz = await startQuiz(api, { language: getLanguage(locale) });
  await detachPhoneClock(phone);
  await phone.openSignedIn('/quiz');
  await expect(phone.getText(lobby.join)).toBeVisible();
  await captureScreen(page, 'quiz-lobby');
  await phone.pressButton(lobby.join);
  await expect(phone.getText(lobby.joined)).toBeVisible();
  await captureScreen(page, 'quiz-joined', { isFullHeight: true });

  for (let index = 0; index < QUESTION_COUNT; index++) {
    await quiz.openQuestion(index);
    await answerQuestion(phone, strings, index, quiz.rightAnswers[index]);
    if (index === 4) {
      await captureScreen(page, 'quiz-question');
      await quiz.revealQuestion(index);
      await expect(phone.getText(live.verdicts.right)).toBeVisible();
      await captureScreen(page, 'quiz-right');
      await phone.pressButton(strings.common.close);
      await expect(phone.getText(leave.message)).toBeVisible();
      await captureScreen(page, 'quiz-leave');
      await phone.pressButton(strings.common.cancel);
    }
  }

  await quiz.finish();
  await expect(phone.getText(result.won)).toBeVisible();
  await captureScreen(page, 'quiz-won');
});

test('a lost quiz and its rollover', async ({ api, locale, page, phone, strings }) => {
  const { lobby, live, result } = strings.quiz;
  const quiz = await startQuiz(api, { language: getLanguage(locale) });
  await detachPhoneClock(phone);
  await phone.openSignedIn('/quiz');
  await phone.pressButton(lobby.join);
  await quiz.openQuestion(0);
  await answerQuestion(phone, strings, 0, quiz.getWrongAnswer(0));
  await quiz.revealQuestion(0);
  await expect(phone.getText(live.verdicts.wrong)).toBeVisible();
  await captureScreen(page, 'quiz-wrong');

  await quiz.finish();
  await expect(phone.getText(result.outAt(1))).toBeVisible();
  await captureScreen(page, 'quiz-lost', { isFullHeight: true });

  await startQuiz(api, { language: getLanguage(locale) });
  await expect(phone.getText(lobby.rollover('50,000 P'))).toBeVisible();
  await captureScreen(page, 'quiz-rollover');
});

test('late, offline and without a quiz', async ({ api, locale, page, phone, strings }) => {
  const { live, noQuiz } = strings.quiz;
  const quiz = await startQuiz(api, { language: getLanguage(locale) });
  await phone.openSignedIn('/quiz');
  await quiz.openQuestion(0);
  await quiz.openQuestion(1);
  await phone.synchronizeClock();
  await expect(phone.getText(live.watching.late.title)).toBeVisible();
  await captureScreen(page, 'quiz-late');

  await phone.setOnline(false);
  await quiz.finish();
  await expect(phone.getText(strings.common.offlineHint)).toBeVisible();
  await captureScreen(page, 'quiz-offline');

  await page.route('**/quiz/today', async (route) => {
    const today = await (await route.fetch()).json();
    await route.fulfill({ json: { ...today, state: { ...today.state, quiz: null } } });
  });
  await page.routeWebSocket('**/quiz/socket', (socket) => socket.close());
  await phone.setOnline(true);
  await page.reload();
  await expect(phone.getText(noQuiz.title)).toBeVisible();
  await captureScreen(page, 'quiz-none');
});

test('loading, a missed answer and the wait for settlement', async ({
  api,
  locale,
  page,
  phone,
  strings,
}) => {
  const { lobby, live, settling } = strings.quiz;
  const quiz = await startQuiz(api, { language: getLanguage(locale) });
  await page.routeWebSocket('**/quiz/socket', (socket) => socket.close());
  let allowResponse;
  const responseAllowed = new Promise((resolve) => (allowResponse = resolve));
  await page.route('**/quiz/today', async (route) => {
    await responseAllowed;
    const today = await (await route.fetch()).json();
    today.state.quiz.result = null;
    await route.fulfill({ json: today });
  });
  await phone.openSignedIn('/quiz');
  await expect(phone.getText(strings.quiz.title)).toBeVisible();
  await captureScreen(page, 'quiz-loading');

  allowResponse();
  await phone.pressButton(lobby.join);
  await expect(phone.getText(lobby.joined)).toBeVisible();
  await quiz.openQuestion(0);
  await quiz.revealQuestion(0);
  await phone.synchronizeClock();
  await expect(phone.getText(live.verdicts.timedOut)).toBeVisible();
  await captureScreen(page, 'quiz-timed-out');

  await quiz.finish();
  await phone.synchronizeClock();
  await expect(phone.getText(settling.title)).toBeVisible();
  await captureScreen(page, 'quiz-settling');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the Home card during and after the quiz', async ({ api, page, phone, strings }) => {
  const quiz = await startQuiz(api);
  await quiz.openQuestion(0);
  await phone.openSignedIn('/');
  await expect(phone.getText(strings.quiz.card.live)).toBeVisible();
  await captureScreen(page, 'quiz-home-live');

  await quiz.finish();
  await phone.synchronizeClock();
  await expect(phone.getText(strings.quiz.card.startsIn)).toBeVisible();
  await captureScreen(page, 'quiz-home-tomorrow');
});
