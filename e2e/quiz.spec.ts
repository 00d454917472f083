import { TEST_LOGINS } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import { answerQuestion, detachPhoneClock, QUESTION_COUNT, startQuiz } from './support/quiz';

const NEW_PHONE = '010-7777-0001';

async function signUp(api, phone) {
  await api.post('/auth/sms/request', { data: { phone } });
  const { code } = await (await api.get(`/dev/sms/${phone}`)).json();
  await expect(await api.post('/auth/sms/verify', { data: { phone, code } })).toBeOK();
}

async function joinQuiz(phone, phoneNumber) {
  await phone.openSignedIn('/quiz', { phone: phoneNumber });
  await phone.pressButton('Join the quiz');
  await expect(phone.getText("You're in")).toBeVisible();
}

async function getBalance(api, phone) {
  return (await (await api.get('/me', { headers: phone.authorization })).json()).pointsBalance;
}

test('a wrong answer at 12:31 eliminates, and the survivors share the pool', async ({
  api,
  createPhone,
  phone: socketWinner,
  strings,
}) => {
  const quiz = await startQuiz(api, { hasSamplePlayers: false });
  const [httpWinner, loser] = [await createPhone(), await createPhone()];
  await httpWinner.page.routeWebSocket('**/quiz/socket', (socket) => socket.close());
  await Promise.all([socketWinner, loser].map(detachPhoneClock));
  const players = [socketWinner, httpWinner, loser];
  await joinQuiz(socketWinner, TEST_LOGINS.emptyAccount);
  await signUp(api, NEW_PHONE);
  await joinQuiz(httpWinner, NEW_PHONE);
  await joinQuiz(loser, TEST_LOGINS.commuter);
  const getBalances = () => Promise.all(players.map((player) => getBalance(api, player)));
  const initialBalances = await getBalances();

  for (let index = 0; index < QUESTION_COUNT; index++) {
    await quiz.openQuestion(index);
    await httpWinner.synchronizeClock();
    const choices = [socketWinner, httpWinner].map((player) => [player, quiz.rightAnswers[index]]);
    if (index < 4) choices.push([loser, quiz.rightAnswers[index]]);
    if (index === 4) choices.push([loser, quiz.getWrongAnswer(index)]);
    await Promise.all(
      choices.map(([player, option]) => answerQuestion(player, strings, index, option)),
    );
    if (index === 5) {
      await expect(loser.getText("You're out")).toBeVisible();
      await expect(loser.getText('2 still in')).toBeVisible();
    }
  }
  await quiz.finish();

  await expect(socketWinner.getText('+25,000 P')).toBeVisible();
  await expect(httpWinner.getText('+25,000 P')).toBeVisible();
  await expect(loser.getText('You went out at question 5')).toBeVisible();
  const prizes = (await getBalances()).map((balance, index) => balance - initialBalances[index]);
  expect(prizes).toEqual([25_000, 25_000, 0]);
});

test('a player who restarts the app is still in', async ({ api, page, phone, strings }) => {
  const quiz = await startQuiz(api);
  await detachPhoneClock(phone);
  await joinQuiz(phone, TEST_LOGINS.commuter);
  await quiz.openQuestion(0);
  await answerQuestion(phone, strings, 0, quiz.rightAnswers[0]);

  await page.reload();
  await quiz.openQuestion(1);

  await answerQuestion(phone, strings, 1, quiz.rightAnswers[1]);
});

test('a player leaves the quiz after confirming', async ({ api, page, phone }) => {
  const quiz = await startQuiz(api);
  await detachPhoneClock(phone);
  await joinQuiz(phone, TEST_LOGINS.commuter);
  await quiz.openQuestion(0);

  await phone.pressButton('Close');
  await phone.pressButton('Leave');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the lobby keeps the screen awake', async ({ page, phone }) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = async (type) => Object.assign(window, { wakeLockType: type });
  });

  await phone.openSignedIn('/quiz');

  await expect.poll(() => page.evaluate('window.wakeLockType')).toBe('screen');
});

test('the dev panel starts a quiz within seconds', async ({ page, phone }) => {
  await phone.openSignedIn('/');

  await phone.pressButton('Open dev panel');
  await phone.pressButton('Start quiz in 10 s');

  await expect(page.getByText('Question 1 of 10')).toBeVisible();
});
