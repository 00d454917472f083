import { screen } from '@testing-library/react-native';

import { createDefaultApiServer } from '../../../test/apiServer';
import {
  buildLobbyState,
  buildQuizSummary,
  buildQuizToday,
  getQuizTime,
  QUIZ_START_MS,
} from '../../../test/apiServer/routes/quiz';
import { advanceTime, renderApp } from '../../../test/renderApp';

const DAY_S = 86_400;

async function openHome(elapsedS, { nextQuizDelayS = DAY_S } = {}) {
  const nextQuiz = buildQuizSummary({
    startsAt: getQuizTime(nextQuizDelayS),
    endsAt: getQuizTime(nextQuizDelayS + 150),
  });
  const server = createDefaultApiServer();
  server.handle('get', '/quiz/today', () =>
    buildQuizToday({ ...buildLobbyState(), upcomingQuizzes: [nextQuiz] }),
  );
  await renderApp('/', { server, nowMs: QUIZ_START_MS + elapsedS * 1000 });
  await advanceTime(1);
}

it('counts down to the start', async () => {
  await openHome(-6_130);

  await advanceTime(2_300);

  expect(screen.getByLabelText('12:30 quiz starts in, 1:42:08, Prize 50,000 P')).toBeVisible();
});

it('turns live at the start without a new response', async () => {
  await openHome(-1);

  await advanceTime(1_300);

  expect(screen.getByText('Live now')).toBeVisible();
});

it("counts down to tomorrow's quiz after the end", async () => {
  await openHome(150);

  expect(screen.getByLabelText('12:30 quiz starts in, 23:57:30, Prize 50,000 P')).toBeVisible();
});

it('shows the date of a quiz that is more than a day away', async () => {
  await openHome(150, { nextQuizDelayS: 2 * DAY_S });

  expect(screen.getByLabelText('Next quiz, Jan 13, Prize 50,000 P')).toBeVisible();
});
