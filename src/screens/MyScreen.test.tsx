import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer, Refusal } from '../../test/apiServer';
import { buildUser, TEST_CREDENTIALS } from '../../test/apiServer/routes/auth';
import { buildCoupon } from '../../test/apiServer/routes/rewards';
import NativeModal from '../../test/NativeModal';
import { advanceTime, renderApp } from '../../test/renderApp';
import { bufferTrip, buildPendingTrip } from '../../test/tracking/pendingTrips';

const UNAUTHENTICATED = new Refusal(401, 'unauthenticated', 'Please sign in again.');

async function pressButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await advanceTime(1_000);
}

it('masks the middle of the phone number', async () => {
  await renderApp('/my');

  expect(await screen.findByText('010-••••-5678')).toBeVisible();
});

it('saves a new nickname', async () => {
  const server = createDefaultApiServer();
  server.handle('patch', '/me', ({ body }) => buildUser(body));
  await renderApp('/my', { server });
  await pressButton(/Edit nickname/);

  await userEvent.paste(screen.getByLabelText('Nickname'), 'Haneul');
  await pressButton('Save');

  expect(server.listRequests('patch', '/me')[0].body).toEqual({ nickname: 'Haneul' });
});

it('does not save a nickname of 21 characters', async () => {
  await renderApp('/my');
  await pressButton(/Edit nickname/);

  await userEvent.paste(screen.getByLabelText('Nickname'), 'a'.repeat(21));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('switches the language at once', async () => {
  await renderApp('/my');
  await pressButton(/Language/);

  await userEvent.press(screen.getByRole('radio', { name: '한국어' }));

  expect(screen.getByText('친구 초대')).toBeOnTheScreen();
});

it('warns that a reset resumes paused tracking', async () => {
  await renderApp('/my', { prepare: ({ tracker }) => tracker.setPaused(true) });

  await pressButton(/Reset app data/);

  expect(screen.getByText('Paused tracking will start again')).toBeOnTheScreen();
});

it('revokes the session at sign-out', async () => {
  const { server } = await renderApp('/my');

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(server.listRequests('delete', '/auth/session')).toHaveLength(1);
});

it('revokes a token that the keychain fails to delete', async () => {
  const { server, services } = await renderApp('/my');
  jest.spyOn(services.tokenStore, 'clear').mockRejectedValue(new Error('Locked'));

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(server.listRequests('delete', '/auth/session')).toHaveLength(1);
});

it('signs out while offline', async () => {
  const { getPathname } = await renderApp('/my', {
    prepare: ({ services }) => services.connectivity.setOnline(false),
  });

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(getPathname()).toBe('/welcome');
});

it('stays signed in until iOS has dismissed the sheet', async () => {
  const { getPathname } = await renderApp('/my');
  await pressButton('Sign out');
  const dismissalSpy = jest.spyOn(NativeModal.prototype, 'componentDidUpdate').mockReturnValue();

  await pressButton('Sign out');
  dismissalSpy.mockRestore();

  expect(getPathname()).toBe('/my');
});

it('signs out although back is pressed while the sheet closes', async () => {
  const { getPathname } = await renderApp('/my');
  await pressButton('Sign out');

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  fireEvent(screen.getByText('Sign out?'), 'requestClose');
  await advanceTime(1_000);

  expect(getPathname()).toBe('/welcome');
});

it('names the points and coupons that deleting the account loses', async () => {
  const server = createDefaultApiServer();
  server.handle('get', '/me', () => buildUser({ pointsBalance: 5240 }));
  server.handle('get', '/redemptions', () => ({ items: [buildCoupon()], nextCursor: null }));
  await renderApp('/my', { server });

  await pressButton('Delete account');

  expect(await screen.findByText('5,240 P')).toBeOnTheScreen();
  expect(screen.getByText('Iced americano')).toBeOnTheScreen();
});

it('says that more coupons are lost than the first page holds', async () => {
  const server = createDefaultApiServer();
  server.handle('get', '/redemptions', () => ({ items: [buildCoupon()], nextCursor: 'next' }));
  await renderApp('/my', { server });

  await pressButton('Delete account');

  expect(await screen.findByText('1+')).toBeOnTheScreen();
});

it('stays signed in when the deletion fails', async () => {
  const server = createDefaultApiServer();
  server.refuse('delete', '/me');
  const { runtime } = await renderApp('/my', { server });

  await pressButton('Delete account');
  await pressButton('Delete account');

  expect(screen.getByText('The server failed.')).toBeOnTheScreen();
  expect(runtime.session.getState().status).toBe('signedIn');
});

describe('the unsent trips at account deletion', () => {
  async function openDeletionSheet() {
    const server = createDefaultApiServer();
    server.refuse('post', '/trips/{id}/points');
    const prepare = (runtime) => bufferTrip(runtime, buildPendingTrip());
    const { runtime, services } = await renderApp('/my', { server, prepare });
    await pressButton('Delete account');
    const listTrips = () => services.trackBuffer.listTrips(TEST_CREDENTIALS.userId);
    return { server, runtime, listTrips };
  }

  it('are deleted with the account', async () => {
    const { server, listTrips } = await openDeletionSheet();
    server.handle('delete', '/me', () => undefined);

    await pressButton('Delete account');

    expect(await listTrips()).toHaveLength(0);
  });

  it('are deleted when the response is lost and the retry gets a 401', async () => {
    const { server, listTrips } = await openDeletionSheet();
    server.handle('delete', '/me', () => {
      server.refuse('delete', '/me', UNAUTHENTICATED);
      throw new Refusal(504, 'gateway_timeout', 'No response.');
    });

    await pressButton('Delete account');
    await advanceTime(1_000);

    expect(await listTrips()).toHaveLength(0);
  });

  it('are deleted when every response is lost and a later request gets a 401', async () => {
    const { server, runtime, listTrips } = await openDeletionSheet();
    server.refuse('delete', '/me', new Refusal(504, 'gateway_timeout', 'No response.'));
    await pressButton('Delete account');
    await advanceTime(3_000);
    server.refuse('get', '/me', UNAUTHENTICATED);

    void runtime.queryClient.invalidateQueries();
    await advanceTime(0);

    expect(await listTrips()).toHaveLength(0);
  });

  it('are kept when the deletion fails', async () => {
    const { server, listTrips } = await openDeletionSheet();
    server.refuse('delete', '/me');

    await pressButton('Delete account');

    expect(await listTrips()).toHaveLength(1);
  });

  it('are kept when the session had already expired', async () => {
    const { server, listTrips } = await openDeletionSheet();
    server.refuse('get', '/me', UNAUTHENTICATED);
    server.refuse('delete', '/me', UNAUTHENTICATED);

    await pressButton('Delete account');

    expect(await listTrips()).toHaveLength(1);
  });
});
