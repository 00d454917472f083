import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';

import { createFakeTokenStore } from '../../dev/fakes/tokenStore';
import { createDefaultApiServer, Refusal } from '../../test/apiServer';
import { buildUser } from '../../test/apiServer/routes/auth';
import { buildParkingSpot } from '../../test/apiServer/routes/trips';
import { advanceTime, renderApp } from '../../test/renderApp';
import { submitCode, submitPhone } from '../../test/signIn';
import { bufferTrip, buildPendingTrip } from '../../test/tracking/pendingTrips';
import { codeRequestAtom } from '../state/signIn';
import { supportDraftAtom } from '../state/support';

const SECOND_USER = buildUser({ id: 'user-2', nickname: 'Haneul' });

/** Leaves a draft, a cached parking spot and an unsent trip of the first user on the phone. */
async function renderFirstAccount() {
  const server = createDefaultApiServer();
  server.handle('get', '/parking', () => ({ spot: buildParkingSpot({ tripId: 'private-trip' }) }));
  server.refuse('post', '/trips/{id}/points');
  const app = await renderApp('/parking', {
    server,
    prepare: async (runtime) => {
      runtime.store.set(supportDraftAtom, { body: 'private-draft' });
      await bufferTrip(runtime, buildPendingTrip());
    },
  });
  await advanceTime(2_000);
  return app;
}

async function signInAsSecondUser(server) {
  server.handle('get', '/me', () => SECOND_USER);
  server.handle('get', '/parking', () => new Promise(() => {}));
  server.handle('post', '/auth/sms/verify', () => ({
    token: 'token-2',
    user: SECOND_USER,
    inviteResult: null,
  }));
  await userEvent.press(await screen.findByRole('button', { name: 'Continue with phone number' }));
  await submitPhone();
  await submitCode();
  await advanceTime(2_000);
}

async function listPrivateValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return (JSON.stringify(entries).match(/private-\w+/g) ?? []).sort();
}

async function restartWithUnreadableKeychain() {
  screen.unmount();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const tokenStore = { ...createFakeTokenStore(), read: () => Promise.reject(new Error('Locked')) };
  return renderApp('/', { serviceOverrides: { tokenStore } });
}

afterEach(() => jest.restoreAllMocks());

it("keeps an account's data after a keychain read error", async () => {
  await renderFirstAccount();

  await restartWithUnreadableKeychain();
  await advanceTime(2_000);

  expect(await listPrivateValues()).toEqual(['private-draft', 'private-trip']);
});

it('leaves nothing for the user who signs in after a keychain read error', async () => {
  await renderFirstAccount();
  const { server, runtime } = await restartWithUnreadableKeychain();

  await signInAsSecondUser(server);

  expect(runtime.session.getState()).toEqual({ status: 'signedIn', userId: 'user-2' });
  expect(await listPrivateValues()).toEqual([]);
});

it('leaves nothing for the user who signs in after a 401', async () => {
  const { server, runtime } = await renderFirstAccount();
  server.refuse('get', '/parking', new Refusal(401, 'unauthenticated', 'Please sign in again.'));
  await act(() => runtime.queryClient.invalidateQueries());

  await signInAsSecondUser(server);

  expect(await listPrivateValues()).toEqual([]);
});

it('neither lists nor uploads an unsent trip of the previous user', async () => {
  const { server, runtime } = await renderFirstAccount();
  await act(() => runtime.session.signOut());
  const uploadBatch = jest.fn();
  server.handle('post', '/trips/{id}/points', uploadBatch);

  await signInAsSecondUser(server);

  expect(runtime.tracker.getSnapshot().pendingTrips).toEqual([]);
  expect(uploadBatch).not.toHaveBeenCalled();
});

it('forgets the phone number of the last sign-in at sign-out', async () => {
  const { server, runtime } = await renderApp('/', { isSignedIn: false });
  await signInAsSecondUser(server);

  await act(() => runtime.session.signOut());

  expect(runtime.store.get(codeRequestAtom)).toBeNull();
});

it('overwrites stored account values at sign-out although they could not be read', async () => {
  await AsyncStorage.setItem('gilmoa.account', '{"supportDraft": "private-draft"');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { runtime } = await renderApp('/');

  await act(() => runtime.session.signOut());

  expect(await listPrivateValues()).toEqual([]);
});
