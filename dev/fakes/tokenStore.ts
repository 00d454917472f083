import type { Credentials, TokenStore } from '../../src/services/tokenStore';
import { createStoredValue } from './storedValue';

export function createFakeTokenStore(): TokenStore {
  const credentials = createStoredValue<Credentials | null>('credentials', null);
  return {
    read: () => credentials.loading.then(credentials.get),
    write: credentials.set,
    clear: () => credentials.set(null),
  };
}
