import { screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer, Refusal } from '../../test/apiServer';
import { advanceTime, renderApp } from '../../test/renderApp';
import { submitCode, submitPhone } from '../../test/signIn';

async function requestCode(server = createDefaultApiServer()) {
  const app = await renderApp('/sign-in', { server, isSignedIn: false });
  await submitPhone();
  return app;
}

it('opens onboarding for a signed-out user', async () => {
  await renderApp('/', { isSignedIn: false });

  expect(await screen.findByRole('button', { name: 'Continue with phone number' })).toBeVisible();
});

it('sends no code without consent', async () => {
  await renderApp('/sign-in', { isSignedIn: false });

  await userEvent.paste(await screen.findByLabelText('Phone number'), '01012345678');

  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

it('stores the token after a valid code', async () => {
  const { services } = await requestCode();

  await submitCode();

  expect(await services.tokenStore.read()).toEqual({ token: 'test-token', userId: 'user-1' });
});

it("shows the server's message for a wrong code", async () => {
  const server = createDefaultApiServer();
  server.refuse('post', '/auth/sms/verify', new Refusal(400, 'wrong_code', 'Not right.'));
  await requestCode(server);

  await submitCode();

  expect(await screen.findByText('Not right.')).toBeVisible();
});

it('offers a new code after the countdown', async () => {
  await requestCode();
  expect(await screen.findByRole('button', { name: /Resend in/ })).toBeDisabled();

  await advanceTime(31_000);

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

it('clears the error of a refused invite code when it is edited', async () => {
  const server = createDefaultApiServer();
  server.refuse('post', '/auth/sms/verify', new Refusal(422, 'invalid_invite_code', 'Unknown.'));
  await requestCode(server);
  await submitCode();
  await screen.findByText('Unknown.');

  await userEvent.paste(screen.getByLabelText('Invite code (optional)'), 'K7MQ2XPA');
  await advanceTime(0);

  expect(screen.queryByText('Unknown.')).toBeNull();
});
