import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import {
  buildEndedState,
  buildLobbyState,
  buildNoQuizState,
  buildQuestionState,
  buildQuizSummary,
  buildRevealState,
  getQuizTime,
  listRightAnswers,
} from '../../test/apiServer/routes/quiz';
import { openQuiz, pressButton } from '../../test/openQuiz';
import { advanceTime } from '../../test/renderApp';

const HOUR_MS = 3_600_000;

describe('lobby', () => {
  it('shows the theme, prize, rollover and player count', async () => {
    await openQuiz(buildLobbyState({ prizePool: 80_000, rollover: 30_000 }), { elapsedS: -60 });

    expect(screen.getByText('Road safety')).toBeVisible();
    expect(screen.getByLabelText('Prize 80,000 P')).toBeVisible();
    expect(screen.getByText('Includes 30,000 P that nobody won last time')).toBeVisible();
    expect(screen.getByLabelText('Players 1,284')).toBeVisible();
  });

  it('counts down on server time when the phone clock is wrong', async () => {
    await openQuiz(buildLobbyState(), { elapsedS: -60, phoneClockErrorMs: -HOUR_MS });

    await advanceTime(5_500);

    expect(screen.getByText('0:55')).toBeVisible();
  });

  it('confirms a join', async () => {
    await openQuiz(buildLobbyState(), { elapsedS: -60 });

    await pressButton('Join the quiz');

    expect(screen.getByText("You're in")).toBeVisible();
  });

  it('replaces the join button while offline', async () => {
    const { services } = await openQuiz(buildLobbyState(), { elapsedS: -60 });

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByText("You're offline")).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Join the quiz' })).toBeNull();
  });

  it('names the next quiz on a day without one', async () => {
    const nextQuiz = buildQuizSummary({ startsAt: getQuizTime(86_400) });

    await openQuiz(
      { ...buildNoQuizState([nextQuiz]), phaseEndsAt: getQuizTime(0) },
      { elapsedS: -60 },
    );

    expect(screen.getByText('No quiz today')).toBeVisible();
    expect(screen.getByText(/Tue, Jan 12/)).toBeVisible();
  });
});

describe('question', () => {
  it('runs the timer on server time when the phone clock is wrong', async () => {
    await openQuiz(buildQuestionState(0), { elapsedS: 3, answers: [], phoneClockErrorMs: HOUR_MS });

    expect(screen.getByLabelText('7 seconds left')).toBeVisible();
  });

  it('locks the first answer in', async () => {
    const { server } = await openQuiz(buildQuestionState(1), { elapsedS: 15, answers: [1] });

    await pressButton('40 km/h');
    await pressButton('20 km/h');

    expect(screen.getByRole('button', { name: '40 km/h, Locked in' })).toBeVisible();
    expect(server.listRequests('post', '/quiz/{id}/answer')).toMatchObject([
      { body: { questionIndex: 1, optionIndex: 2 } },
    ]);
  });

  it('disables the options when the timer has run out', async () => {
    await openQuiz(buildQuestionState(0), { elapsedS: 9, answers: [] });

    await advanceTime(1_300);

    expect(screen.getByRole('button', { name: '30 km/h' })).toBeDisabled();
  });

  it('lets a user who has not joined answer the first question', async () => {
    await openQuiz(buildQuestionState(0), { elapsedS: 2 });

    expect(screen.getByRole('button', { name: '30 km/h' })).toBeEnabled();
  });

  it.each([
    ['You joined too late', null],
    ["You're out", [1, 0]],
  ])('only lets the user watch after "%s"', async (notice, answers) => {
    await openQuiz(buildQuestionState(4), { elapsedS: 60, answers });

    expect(screen.getByText(notice)).toBeVisible();
    expect(screen.getByRole('button', { name: '30 km/h' })).toBeDisabled();
  });
});

describe('reveal', () => {
  it('shows the right answer, the split and the players still in', async () => {
    await openQuiz(buildRevealState(0), { elapsedS: 11, answers: [0] });

    expect(screen.getByLabelText('30 km/h, right answer, 1,000 players')).toBeVisible();
    expect(screen.getByLabelText('20 km/h, your answer, 200 players')).toBeVisible();
    expect(screen.getByText('1,000 still in')).toBeVisible();
  });

  it.each([
    ['Correct!', [1, 1]],
    ['Wrong answer', [1, 3]],
    ["Time's up", [1]],
    ["Here's the answer", [0]],
  ])('says "%s" for the answers %j', async (verdict, answers) => {
    await openQuiz(buildRevealState(1), { elapsedS: 26, answers });

    expect(screen.getByText(verdict)).toBeVisible();
  });
});

describe('screen reader', () => {
  it.each([
    ['Speed limit 2?', buildQuestionState(1)],
    ['Correct!', buildRevealState(1)],
  ])('announces "%s" when its phase starts', async (expectedText, state) => {
    const { pushState } = await openQuiz(buildRevealState(0), { elapsedS: 14, answers: [1, 1] });

    await pushState(state);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedText);
  });
});

describe('result', () => {
  const PAYOUT = { winnerCount: 3, prizeShare: 16_666 };

  it("shows a winner's prize share", async () => {
    await openQuiz(buildEndedState(PAYOUT), { elapsedS: 150, answers: listRightAnswers(10) });

    expect(screen.getByText('+16,666 P')).toBeVisible();
    expect(screen.getByText('3 winners shared 50,000 P')).toBeVisible();
  });

  it('says where an eliminated player went out', async () => {
    await openQuiz(buildEndedState(PAYOUT), { elapsedS: 150, answers: [1, 1, 0] });

    expect(screen.getByText('You went out at question 3')).toBeVisible();
  });

  it('shows the wrong choice under the right answer', async () => {
    await openQuiz(buildEndedState(PAYOUT), { elapsedS: 150, answers: [0] });

    expect(screen.getByText('Answer: 30 km/h You chose: 20 km/h')).toBeVisible();
  });

  it('announces the rollover when nobody survived', async () => {
    await openQuiz(buildEndedState({ winnerCount: 0, prizeShare: 0 }), { elapsedS: 150 });

    expect(screen.getByText('Nobody survived. 50,000 P rolls over.')).toBeVisible();
  });

  it('promises no prize before settlement', async () => {
    await openQuiz(buildEndedState(null), { elapsedS: 150, answers: listRightAnswers(10) });

    expect(screen.getByText('Counting the winners')).toBeVisible();
  });
});

describe('back navigation', () => {
  async function goBackFromQuestion(index, answers) {
    await openQuiz(buildQuestionState(index), { elapsedS: 15 * index, answers });
    act(() => router.push('/quiz'));
    await advanceTime(1);
    act(() => router.back());
    await advanceTime(1);
  }

  it('asks a player before leaving', async () => {
    await goBackFromQuestion(1, [1]);

    expect(screen.getByText('Leave the quiz?')).toBeOnTheScreen();
  });

  it('lets a player leave at once after the last answer', async () => {
    await goBackFromQuestion(9, listRightAnswers(10));

    expect(screen.queryByText('Leave the quiz?')).toBeNull();
  });

  it('lets a watcher leave at once', async () => {
    await goBackFromQuestion(1, [0]);

    expect(screen.queryByText('Leave the quiz?')).toBeNull();
  });
});
