import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildMessage } from '../../../test/apiServer/routes/notifications';
import { advanceTime, renderApp } from '../../../test/renderApp';

const tapBeforeLaunch = async ({ services }) =>
  services.notificationCenter.tapMessage(buildMessage());

it('opens the target of the tap that launched the app', async () => {
  await renderApp('/', { prepare: tapBeforeLaunch });

  expect(await screen.findByText('Your invite code')).toBeVisible();
});

it('goes back to Home from the screen of a launching tap', async () => {
  const { getPathname } = await renderApp('/', { prepare: tapBeforeLaunch });

  act(() => router.back());

  expect(getPathname()).toBe('/');
});

it('marks a tapped message as read', async () => {
  const { server } = await renderApp('/', { prepare: tapBeforeLaunch });

  const [request] = server.listRequests('put', '/notifications/{id}/read');

  expect(request.path).toEqual({ id: 'message-1' });
});

it.each([
  ['coupon', '/coupons'],
  ['event', '/events/subject-1'],
  ['pointHistory', '/history'],
  ['post', '/posts/subject-1'],
  ['quiz', '/quiz'],
  ['supportTicket', '/support/subject-1'],
  ['typeOfNewerServer', '/inbox'],
])('opens an existing screen for the target %s', async (type, expectedPathname) => {
  const { server, services, getPathname } = await renderApp('/');
  server.refuse('get', '/support/{id}');

  act(() =>
    services.notificationCenter.tapMessage(buildMessage({ target: { type, id: 'subject-1' } })),
  );
  await advanceTime(0);

  expect(getPathname()).toBe(expectedPathname);
  expect(screen.queryByText("This page doesn't exist")).toBeNull();
});
