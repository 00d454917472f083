import * as Notifications from 'expo-notifications';

import { buildMessage } from '../../../test/apiServer/routes/notifications';
import { createDeviceNotificationCenter } from './notificationCenter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const QUIZ_TARGET = { type: 'quiz', id: null };
let lastResponse;

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => {
  jest.clearAllMocks();
  lastResponse = null;
  notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
});

it('shows a message at once on the Android channel of its kind', async () => {
  await createDeviceNotificationCenter().show(buildMessage(), 'Invites');

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('messages-invite', {
    name: 'Invites',
    importance: 6,
  });
  expect(notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    channelId: 'messages-invite',
  });
});

it('shows banners while the app is in the foreground', async () => {
  createDeviceNotificationCenter();

  const [{ handleNotification }] = notifications.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports the target and id of a tapped message', async () => {
  const center = createDeviceNotificationCenter();
  const handler = jest.fn();
  center.onTap(handler);
  await center.show(buildMessage(), 'Invites');
  const [{ content }] = notifications.scheduleNotificationAsync.mock.calls[0];
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.calls[0];

  listener(buildResponse(content.data));

  expect(handler.mock.calls).toEqual([
    [{ target: { type: 'invite', id: null }, messageId: 'message-1' }],
  ]);
});

it('reports the tap that launched the app to the first subscriber only', () => {
  lastResponse = buildResponse({ target: QUIZ_TARGET });
  const center = createDeviceNotificationCenter();
  const handler = jest.fn();

  center.onTap(handler)();
  center.onTap(handler);

  expect(handler.mock.calls).toEqual([[{ target: QUIZ_TARGET }]]);
});

it.each([null, {}])('ignores a tap on a notification with the data %j', (data) => {
  lastResponse = buildResponse(data);
  const handler = jest.fn();

  createDeviceNotificationCenter().onTap(handler);

  expect(handler).not.toHaveBeenCalled();
});

it.each([
  ['a', [['message:a']]],
  [undefined, [['message:a'], ['message:b']]],
])('dismisses only its own messages for the id %s', async (messageId, expectedCalls) => {
  notifications.getPresentedNotificationsAsync.mockResolvedValue(
    ['message:a', 'tracking-restart', 'message:b'].map((identifier) => ({
      request: { identifier },
    })),
  );

  await createDeviceNotificationCenter().dismiss(messageId);

  expect(notifications.dismissNotificationAsync.mock.calls).toEqual(expectedCalls);
});
