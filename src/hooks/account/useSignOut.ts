import { revokeSession } from '../../api/auth';
import { useRuntime } from '../useRuntime';

export function useSignOut(): () => Promise<void> {
  const { api, session } = useRuntime();
  return async () => {
    const credentials = await session.getCredentials();
    await session.signOut();
    // Signing out must work offline. A session that is not revoked expires unused.
    if (credentials) await revokeSession(api, credentials.token).catch(() => {});
  };
}
