import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createDefaultApiServer } from '../../../test/apiServer';
import {
  buildLobbyState,
  buildQuizSummary,
  buildQuizToday,
  getQuizTime,
} from '../../../test/apiServer/routes/quiz';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { quizReminderEnabledAtom } from '../../state/quiz';

const WEDNESDAY_QUIZ = buildQuizSummary({ theme: 'Eco driving', startsAt: getQuizTime(172_800) });

async function launchApp(options = {}) {
  const server = createDefaultApiServer();
  server.handle('get', '/quiz/today', () =>
    buildQuizToday({ ...buildLobbyState(), upcomingQuizzes: [WEDNESDAY_QUIZ] }),
  );
  const app = await renderApp('/', { server, ...options });
  await advanceTime(1);
  return { ...app, getReminders: app.services.reminders.getScheduled };
}

it('schedules 12:25 on each day with a quiz', async () => {
  const { getReminders } = await launchApp();

  expect(getReminders().map(({ deliverAtMs }) => deliverAtMs)).toEqual([
    Date.parse('2027-01-11T12:25:00+09:00'),
    Date.parse('2027-01-13T12:25:00+09:00'),
  ]);
});

it("skips today's reminder after 12:25", async () => {
  const { getReminders } = await launchApp({ nowMs: Date.parse('2027-01-11T12:26:00+09:00') });

  expect(getReminders()).toMatchObject([{ body: "Today's theme is “Eco driving”. Tap to join." }]);
});

it('schedules nothing without the notification permission', async () => {
  const permissions = { notifications: { status: 'denied', canAskAgain: false } };

  const { getReminders } = await launchApp({ permissions });

  expect(getReminders()).toEqual([]);
});

it('opens Settings from the switch when notifications are blocked', async () => {
  const permissions = { notifications: { status: 'denied', canAskAgain: false } };
  const { services } = await launchApp({ permissions });
  const openSettings = jest.spyOn(services.permissions, 'openSettings');
  act(() => router.push('/quiz'));
  await advanceTime(1);

  fireEvent(screen.getByRole('switch', { name: 'Remind me at 12:25' }), 'valueChange', true);
  await advanceTime(1);

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('cancels the reminders when they are switched off', async () => {
  const { runtime, getReminders } = await launchApp();

  await act(async () => runtime.store.set(quizReminderEnabledAtom, false));

  expect(getReminders()).toEqual([]);
});

it('cancels the reminders at sign-out', async () => {
  const { runtime, getReminders } = await launchApp();

  await act(() => runtime.session.signOut());

  expect(getReminders()).toEqual([]);
});

it('opens the quiz when a reminder is tapped', async () => {
  const { services, getPathname } = await launchApp();

  await act(async () =>
    services.notificationCenter.tapMessage({ target: { type: 'quiz', id: null } }),
  );
  await advanceTime(1);

  expect(getPathname()).toBe('/quiz');
});
