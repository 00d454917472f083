import * as SecureStore from 'expo-secure-store';

import { createDeviceTokenStore } from './tokenStore';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockKeychain.delete(key)),
}));

const CREDENTIALS = { token: 'token-1', userId: 'user-1' };

beforeEach(() => mockKeychain.clear());

it('reads null before the first sign-in', async () => {
  expect(await createDeviceTokenStore().read()).toBeNull();
});

it('reads the credentials that an earlier process wrote', async () => {
  await createDeviceTokenStore().write(CREDENTIALS);

  expect(await createDeviceTokenStore().read()).toEqual({ token: 'token-1', userId: 'user-1' });
});

it('writes an item that a locked iPhone can read', async () => {
  await createDeviceTokenStore().write(CREDENTIALS);

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('credentials', expect.any(String), {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('reads null after clear', async () => {
  const tokenStore = createDeviceTokenStore();
  await tokenStore.write(CREDENTIALS);

  await tokenStore.clear();

  expect(await tokenStore.read()).toBeNull();
});

it('rejects instead of reporting a sign-out when the keychain is unreadable', async () => {
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValueOnce(new Error('User interaction is not allowed.'));

  await expect(createDeviceTokenStore().read()).rejects.toThrow('User interaction is not allowed.');
});
