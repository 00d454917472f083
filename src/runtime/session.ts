import type { Credentials, TokenStore } from '../services/tokenStore';
import { createEmitter, type Unsubscribe } from '../utils/createEmitter';

/** `unknown` lasts until the keychain has been read. A read error is not a sign-out. */
export type SessionState =
  { status: 'unknown' } | { status: 'signedOut' } | { status: 'signedIn'; userId: string };

export interface Session {
  getState(): SessionState;
  subscribe(listener: (state: SessionState) => void): Unsubscribe;
  /** Reads the keychain while the state is `unknown`, and rejects if that fails. */
  getCredentials(): Promise<Credentials | null>;
  signIn(credentials: Credentials): Promise<void>;
  /** Signs out on this phone only. */
  signOut(): Promise<void>;
  /** Signs out, unless `token` was already replaced by a newer one. */
  discardToken(token: string): Promise<void>;
}

export function createSession(tokenStore: TokenStore): Session {
  const changes = createEmitter<SessionState>();
  let state: SessionState = { status: 'unknown' };
  let credentials: Credentials | null = null;

  function setCredentials(newCredentials: Credentials | null): void {
    credentials = newCredentials;
    state = credentials
      ? { status: 'signedIn', userId: credentials.userId }
      : { status: 'signedOut' };
    changes.emit(state);
  }

  async function signOut(): Promise<void> {
    setCredentials(null);
    await tokenStore.clear();
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    async getCredentials() {
      if (state.status === 'unknown') {
        const storedCredentials = await tokenStore.read();
        // A concurrent read or a sign-in can finish first.
        if (state.status === 'unknown') setCredentials(storedCredentials);
      }
      return credentials;
    },
    async signIn(newCredentials) {
      await tokenStore.write(newCredentials);
      setCredentials(newCredentials);
    },
    signOut,
    async discardToken(token) {
      if (credentials?.token === token) await signOut();
    },
  };
}
