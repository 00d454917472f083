import { useEffect, useState } from 'react';

import { QUIZ_SOCKET_PATH, type QuizSocketMessage } from '../../api/quiz';
import { connectSocket } from '../../api/socket';
import { languageAtom } from '../../state/settings';
import { SECOND_MS } from '../../utils/time';
import { useRuntime } from '../useRuntime';
import { storeQuizToday } from './useQuizSnapshot';

const MAX_RECONNECT_DELAY_MS = 10 * SECOND_MS;

/** Stores each socket message while `isEnabled`. */
export function useQuizSocket(isEnabled: boolean): { isConnected: boolean } {
  const runtime = useRuntime();
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    const connection = runtime.session.getCredentials().then(
      (credentials) =>
        credentials &&
        connectSocket<QuizSocketMessage>(runtime.services.transport, {
          path: QUIZ_SOCKET_PATH,
          credentials: { token: credentials.token, language: runtime.store.get(languageAtom) },
          maxReconnectDelayMs: MAX_RECONNECT_DELAY_MS,
          onMessage(message) {
            setIsConnected(true);
            storeQuizToday(runtime, { ...message, entry: null });
          },
          onDisconnect: () => setIsConnected(false),
        }),
    );
    return () => {
      setIsConnected(false);
      void connection.then((closeSocket) => closeSocket?.());
    };
  }, [isEnabled, runtime]);

  return { isConnected };
}
