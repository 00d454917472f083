import * as SecureStore from 'expo-secure-store';

import type { Credentials, TokenStore } from '../tokenStore';

const CREDENTIALS_KEY = 'credentials';
// The default accessibility class is unreadable on a locked iPhone, which is when trips upload.
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createDeviceTokenStore(): TokenStore {
  return {
    async read() {
      const json = await SecureStore.getItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS);
      return json === null ? null : (JSON.parse(json) as Credentials);
    },
    write: (credentials) =>
      SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), KEYCHAIN_OPTIONS),
    clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS),
  };
}
