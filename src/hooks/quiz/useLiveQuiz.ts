import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { NetworkError } from '../../api/errors';
import { fetchQuizToday } from '../../api/quiz';
import { SECOND_MS } from '../../utils/time';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';
import { getPhaseRemainingMs, type QuizSnapshot } from './quizSnapshot';
import { useClockValue } from './useClockValue';
import { storeQuizToday, useQuizSnapshot } from './useQuizSnapshot';
import { useQuizSocket } from './useQuizSocket';

const CHECK_INTERVAL_MS = 100;
const MIN_POLL_INTERVAL_MS = SECOND_MS;
const LOBBY_POLL_INTERVAL_MS = 10 * SECOND_MS;
// A socket that looks open can be dead. HTTP takes over when its next phase is this late.
const SOCKET_TIMEOUT_MS = SECOND_MS;
// A phase that ended this long ago is no longer shown.
const MAX_OVERDUE_MS = 4 * SECOND_MS;

interface LiveQuiz {
  /** Undefined while no current state is known. */
  snapshot: QuizSnapshot | undefined;
  error: Error | null;
  refresh(): Promise<unknown>;
}

function isPollDue(snapshot: QuizSnapshot, phoneTimeMs: number, isConnected: boolean): boolean {
  const { quiz } = snapshot.state;
  if (!isConnected && quiz?.phase === 'ended' && !quiz.result) return true;
  const overdueMs = -getPhaseRemainingMs(snapshot, phoneTimeMs);
  if (overdueMs >= (isConnected ? SOCKET_TIMEOUT_MS : 0)) return true;
  const ageMs = phoneTimeMs + snapshot.clockOffsetMs - Date.parse(snapshot.serverTime);
  return !isConnected && quiz?.phase === 'lobby' && ageMs >= LOBBY_POLL_INTERVAL_MS;
}

/** Follows today's quiz over the socket, and over HTTP whenever the socket does not deliver. */
export function useLiveQuiz(): LiveQuiz {
  const runtime = useRuntime();
  const { clock } = runtime.services;
  const isOnline = useIsOnline();
  const { data: snapshot, error: queryError, refetch } = useQuizSnapshot();
  const { isConnected } = useQuizSocket(isOnline && !!snapshot?.state.quiz);
  const [pollError, setPollError] = useState<Error | null>(null);
  const lastPollMs = useRef(-Infinity);

  const isOutdated = useClockValue(
    (phoneTimeMs) => !!snapshot && getPhaseRemainingMs(snapshot, phoneTimeMs) < -MAX_OVERDUE_MS,
  );

  const pollIfDue = useEffectEvent(() => {
    const nowMs = clock.now();
    if (!snapshot || !isOnline || !isPollDue(snapshot, nowMs, isConnected)) return;
    if (Math.abs(nowMs - lastPollMs.current) < MIN_POLL_INTERVAL_MS) return;
    lastPollMs.current = nowMs;
    // Polls may overlap, so that one stalled request does not cost the player a question.
    fetchQuizToday(runtime.api, { shouldRetry: false }).then((today) => {
      setPollError(null);
      storeQuizToday(runtime, today);
    }, setPollError);
  });
  useEffect(() => {
    const intervalId = setInterval(() => pollIfDue(), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return {
    snapshot: isOutdated ? undefined : snapshot,
    error: isOnline ? (pollError ?? queryError) : new NetworkError('The device is offline'),
    refresh: () => refetch(),
  };
}
