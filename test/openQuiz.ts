import { act, screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer } from './apiServer';
import { buildQuizToday, QUIZ_START_MS } from './apiServer/routes/quiz';
import { advanceTime, renderApp } from './renderApp';

/** Opens the quiz screen `elapsedS` after the start, on a phone that is `phoneClockErrorMs` ahead. */
export async function openQuiz(state, { elapsedS, answers = null, phoneClockErrorMs = 0 }) {
  const server = createDefaultApiServer();
  const buildToday = (newState, newAnswers) => ({
    ...buildQuizToday(newState, newAnswers),
    serverTime: new Date(Date.now() - phoneClockErrorMs).toISOString(),
  });
  const serveState = (newState, newAnswers = answers) =>
    server.handle('get', '/quiz/today', () => buildToday(newState, newAnswers));
  serveState(state);
  const nowMs = QUIZ_START_MS + elapsedS * 1000 + phoneClockErrorMs;
  const app = await renderApp('/quiz', { server, nowMs });
  await advanceTime(1);

  const getSocket = () => server.sockets.findLast(({ path }) => path === '/quiz/socket');
  async function pushState(newState) {
    const { entry, ...message } = buildToday(newState, null);
    await act(async () => getSocket().deliver(message));
    await advanceTime(1);
  }
  return { ...app, getSocket, pushState, serveState };
}

export async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1);
}
