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

const NEXT_QUIZ = buildQuizSummary({ startsAt: getQuizTime(86_400), endsAt: getQuizTime(86_550) });

async function openHome(elapsedS) {
  const server = createDefaultApiServer();
  server.handle('get', '/quiz/today', () =>
    buildQuizToday({ ...buildLobbyState(), upcomingQuizzes: [NEXT_QUIZ] }),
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

it('names the next quiz after the end', async () => {
  await openHome(150);

  expect(screen.getByLabelText('Next quiz, Jan 12, Prize 50,000 P')).toBeVisible();
});
