import { act, fireEvent, screen } from '@testing-library/react-native';

import { Refusal } from '../../test/apiServer';
import {
  buildLobbyState,
  buildQuestionState,
  buildQuizToday,
  buildRevealState,
} from '../../test/apiServer/routes/quiz';
import { mockAppState } from '../../test/appState';
import { openQuiz, pressButton } from '../../test/openQuiz';
import { advanceTime } from '../../test/renderApp';

const ANSWER_PATH = '/quiz/{id}/answer';
const UNAVAILABLE = new Refusal(503, 'service_unavailable', 'Busy.');

let setAppState;

beforeEach(() => {
  setAppState = mockAppState();
});

it('follows the socket without polling', async () => {
  const { server, pushState } = await openQuiz(buildLobbyState(), { elapsedS: -1, answers: [] });
  await pushState(buildLobbyState());
  const requestCount = server.listRequests('get', '/quiz/today').length;

  await advanceTime(1_200);
  await pushState(buildQuestionState(0));

  expect(screen.getByText('Speed limit 1?')).toBeVisible();
  expect(server.listRequests('get', '/quiz/today')).toHaveLength(requestCount);
});

it('fetches the next question on time after the socket is lost', async () => {
  const quiz = await openQuiz(buildRevealState(0), { elapsedS: 14, answers: [1] });
  await quiz.pushState(buildRevealState(0));
  act(() => quiz.getSocket().close(1006));
  quiz.serveState(buildQuestionState(1));

  await advanceTime(1_200);

  expect(screen.getByText('Speed limit 2?')).toBeVisible();
});

it('fetches the next question when an open socket stays silent', async () => {
  const quiz = await openQuiz(buildRevealState(0), { elapsedS: 14, answers: [1] });
  await quiz.pushState(buildRevealState(0));
  quiz.serveState(buildQuestionState(1));

  await advanceTime(2_200);

  expect(screen.getByText('Speed limit 2?')).toBeVisible();
});

it('ignores a socket message that is older than the shown state', async () => {
  const { getSocket } = await openQuiz(buildQuestionState(1), { elapsedS: 16, answers: [1] });
  const serverTime = '2027-01-11T12:30:14+09:00';

  act(() => getSocket().deliver({ serverTime, state: buildRevealState(0) }));
  await advanceTime(1);

  expect(screen.getByText('Speed limit 2?')).toBeVisible();
});

it('keeps the timer on server time when a question arrives 2 s late', async () => {
  const { getSocket } = await openQuiz(buildRevealState(0), { elapsedS: 14.5, answers: [1] });
  jest.setSystemTime(Date.now() + 2_500);
  const serverTime = '2027-01-11T12:30:15+09:00';

  act(() => getSocket().deliver({ serverTime, state: buildQuestionState(1) }));
  await advanceTime(1);

  expect(screen.getByLabelText('8 seconds left')).toBeVisible();
});

it('corrects the timer with the next message after the phone clock was changed', async () => {
  const { getSocket } = await openQuiz(buildRevealState(0), { elapsedS: 14.5, answers: [1] });
  jest.setSystemTime(Date.now() + 60_000);
  const serverTime = '2027-01-11T12:30:15+09:00';

  act(() => getSocket().deliver({ serverTime, state: buildQuestionState(1) }));
  await advanceTime(1);

  expect(screen.getByLabelText('10 seconds left')).toBeVisible();
});

it('shows the elimination after questions were missed in the background', async () => {
  const { serveState } = await openQuiz(buildQuestionState(1), { elapsedS: 15, answers: [1] });
  act(() => setAppState('background'));
  jest.setSystemTime(Date.now() + 45_000);
  serveState(buildQuestionState(4));

  act(() => setAppState('active'));
  await advanceTime(1);

  expect(screen.getByText('Speed limit 5?')).toBeVisible();
  expect(screen.getByText("You're out")).toBeVisible();
});

it('replaces an outdated question with the offline state', async () => {
  const { services } = await openQuiz(buildQuestionState(0), { elapsedS: 9, answers: [1] });

  await act(async () => services.connectivity.setOnline(false));
  await advanceTime(7_000);

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.queryByText('Speed limit 1?')).toBeNull();
});

it('retries an answer every 2 s, only while the question is open', async () => {
  const { server } = await openQuiz(buildQuestionState(0), { elapsedS: 4, answers: [] });
  server.refuse('post', ANSWER_PATH, UNAVAILABLE);

  await pressButton('30 km/h');
  await advanceTime(10_000);

  // At 4, 6, 8 and 10 s.
  expect(server.listRequests('post', ANSWER_PATH)).toHaveLength(4);
});

it('sends an answer chosen offline once the connection returns', async () => {
  const { services } = await openQuiz(buildQuestionState(0), { elapsedS: 1, answers: [] });
  await act(async () => services.connectivity.setOnline(false));
  await pressButton('30 km/h');

  await act(async () => services.connectivity.setOnline(true));
  await advanceTime(2_100);

  expect(screen.getByRole('button', { name: '30 km/h, Locked in' })).toBeVisible();
});

it('keeps a player in whose answer arrived although its response was lost', async () => {
  const { server, pushState } = await openQuiz(buildQuestionState(0), {
    elapsedS: 9.5,
    answers: [],
  });
  server.refuse('post', ANSWER_PATH, UNAVAILABLE);
  await pressButton('30 km/h');
  await pushState(buildRevealState(0));
  server.handle('get', '/quiz/today', () => buildQuizToday(buildRevealState(0), [1]));

  await advanceTime(2_100);

  expect(screen.getByText('Correct!')).toBeVisible();
});

it('shows why an answer was refused', async () => {
  const { server } = await openQuiz(buildQuestionState(0), { elapsedS: 9, answers: [] });
  server.refuse('post', ANSWER_PATH, new Refusal(409, 'quiz_answer_too_late', 'Time was up.'));

  await pressButton('30 km/h');

  expect(screen.getByText('Time was up.')).toBeOnTheScreen();
});

it('sends an answer although the phone clock has just jumped past the deadline', async () => {
  const { server } = await openQuiz(buildQuestionState(0), { elapsedS: 1, answers: [] });
  jest.setSystemTime(Date.now() + 60_000);

  fireEvent.press(screen.getByRole('button', { name: '30 km/h' }));
  await advanceTime(1);

  expect(server.listRequests('post', ANSWER_PATH)).toHaveLength(1);
});
