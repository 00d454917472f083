import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createDefaultApiServer } from '../../test/apiServer';
import { buildUser, TEST_CREDENTIALS } from '../../test/apiServer/routes/auth';
import { advanceTime, renderApp } from '../../test/renderApp';
import { submitCode, submitPhone } from '../../test/signIn';

const JOIN_URL = '/join?code=K7MQ2XPA';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function signUpFromLink(server = createDefaultApiServer()) {
  await renderApp(JOIN_URL, { server, isSignedIn: false });
  await pressButton('Accept and sign up');
  await pressButton('Continue with phone number');
  await submitPhone();
  await submitCode();
  return server;
}

it('sends the code of the link with the sign-up', async () => {
  const server = await signUpFromLink();

  expect(server.listRequests('post', '/auth/sms/verify')[0].body.inviteCode).toBe('K7MQ2XPA');
});

it.each([
  ['paid', 1000, 'Welcome! You and your friend each got 1,000 P.'],
  ['phoneUsedBefore', 0, 'This number has had an account before, so there is no invite bonus.'],
  ['existingAccount', 0, 'Welcome back. Invite codes are for new members, so it was not applied.'],
])('reports the invite result %s', async (status, bonusPoints, expectedText) => {
  const server = createDefaultApiServer();
  server.handle('post', '/auth/sms/verify', () => ({
    token: TEST_CREDENTIALS.token,
    user: buildUser(),
    inviteResult: { status, bonusPoints },
  }));

  await signUpFromLink(server);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('returns to a sign-up in progress with the code filled in', async () => {
  await renderApp('/sign-in', { isSignedIn: false });
  await submitPhone();
  await screen.findByLabelText('Code');

  act(() => router.navigate(JOIN_URL));
  await pressButton('Accept and sign up');

  expect(await screen.findByDisplayValue('K7MQ2XPA')).toBeVisible();
});

it('ignores case and trailing punctuation in the link', async () => {
  await renderApp('/join?code=k7mq2xpa).', { isSignedIn: false });

  expect(await screen.findByText('K7MQ2XPA')).toBeVisible();
});

it('opens onboarding for a link without a code', async () => {
  const { getPathname } = await renderApp('/join', { isSignedIn: false });

  expect(getPathname()).toBe('/welcome');
});

it('leads a member to their own invite', async () => {
  const { getPathname } = await renderApp(JOIN_URL);
  expect(await screen.findByText("You're already a member")).toBeVisible();

  await pressButton('Invite a friend');

  expect(getPathname()).toBe('/invite');
});

it('reuses the running signed-in navigator for the invite screen', async () => {
  const { server, getPathname } = await renderApp('/');
  act(() => router.navigate(JOIN_URL));

  await pressButton('Invite a friend');
  await advanceTime(0);

  expect(getPathname()).toBe('/invite');
  expect(server.sockets.filter(({ path }) => path === '/notifications/socket')).toHaveLength(1);
});
