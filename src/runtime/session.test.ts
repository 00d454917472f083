import { createFakeTokenStore } from '../../dev/fakes/tokenStore';
import { createSession } from './session';

const CREDENTIALS = { token: 'token-1', userId: 'user-1' };

it('restores the credentials of an earlier start', async () => {
  await createSession(createFakeTokenStore()).signIn(CREDENTIALS);

  expect(await createSession(createFakeTokenStore()).getCredentials()).toEqual(CREDENTIALS);
});

it('reads the keychain again after a read error', async () => {
  const read = jest.fn().mockRejectedValueOnce(new Error('Locked')).mockResolvedValue(CREDENTIALS);
  const session = createSession({ ...createFakeTokenStore(), read });

  await session.getCredentials().catch(() => {});

  expect(await session.getCredentials()).toEqual(CREDENTIALS);
});

it('stays signed in when an older token is refused', async () => {
  const session = createSession(createFakeTokenStore());
  await session.signIn(CREDENTIALS);

  await session.discardToken('token-0');

  expect(session.getState()).toEqual({ status: 'signedIn', userId: 'user-1' });
});
