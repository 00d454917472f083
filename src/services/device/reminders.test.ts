import * as Notifications from 'expo-notifications';

import { createDeviceReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const MONDAY_REMINDER = { deliverAtMs: 1_000, title: 'Quiz', body: 'Road safety' };
const TUESDAY_REMINDER = { deliverAtMs: 2_000, title: 'Quiz', body: 'Eco driving' };

let scheduledRequests;

beforeEach(() => {
  scheduledRequests = [];
  const notifications = jest.mocked(Notifications);
  notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => scheduledRequests);
  notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    scheduledRequests = [...scheduledRequests, request];
    return request.identifier;
  });
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    scheduledRequests = scheduledRequests.filter((request) => request.identifier !== identifier);
  });
});

it('schedules a reminder for its date on the reminder channel', async () => {
  await createDeviceReminders().replaceAll([MONDAY_REMINDER], 'Quiz reminder');

  expect(scheduledRequests).toMatchObject([
    {
      content: { title: 'Quiz', body: 'Road safety' },
      trigger: { type: 'date', date: 1_000, channelId: 'quiz-reminder' },
    },
  ]);
});

it('makes the quiz the target of a tap', async () => {
  await createDeviceReminders().replaceAll([MONDAY_REMINDER], 'Quiz reminder');

  expect(scheduledRequests[0].content.data).toEqual({ target: { type: 'quiz', id: null } });
});

it('replaces the reminders of an earlier launch', async () => {
  await createDeviceReminders().replaceAll([MONDAY_REMINDER], 'Quiz reminder');

  await createDeviceReminders().replaceAll([TUESDAY_REMINDER], 'Quiz reminder');

  expect(scheduledRequests).toMatchObject([{ content: { body: 'Eco driving' } }]);
});

it('cancels reminders that are still being scheduled', async () => {
  const reminders = createDeviceReminders();

  await Promise.all([
    reminders.replaceAll([MONDAY_REMINDER, TUESDAY_REMINDER], 'Quiz reminder'),
    reminders.cancelAll(),
  ]);

  expect(scheduledRequests).toEqual([]);
});

it('keeps scheduled notifications of other features', async () => {
  scheduledRequests = [{ identifier: 'other' }];

  await createDeviceReminders().cancelAll();

  expect(scheduledRequests).toEqual([{ identifier: 'other' }]);
});
