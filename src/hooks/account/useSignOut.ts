import { revokeSession } from '../../api/auth';
import { useRuntime } from '../useRuntime';

export function useSignOut(): () => Promise<void> {
  const { api, session } = useRuntime();
  return async () => {
    const credentials = await session.getCredentials();
    try {
      await session.signOut();
    } finally {
      // Also after a keychain error, which leaves the token there for the next start.
      // Signing out must work offline. A session that is not revoked expires unused.
      if (credentials) await revokeSession(api, credentials.token).catch(() => {});
    }
  };
}
