import type { QuizEntry, QuizSummary, QuizToday } from '../../api/quiz';
import { SECOND_MS } from '../../utils/time';

// A larger drop of the clock offset means that the phone's clock was changed.
const MAX_MESSAGE_DELAY_MS = 3 * SECOND_MS;

/** The latest known state, from HTTP or the socket. */
export interface QuizSnapshot extends QuizToday {
  /** Server time minus phone time. Network latency makes it low, so no timer runs early. */
  clockOffsetMs: number;
}

export function createSnapshot(today: QuizToday, phoneTimeMs: number): QuizSnapshot {
  return { ...today, clockOffsetMs: Date.parse(today.serverTime) - phoneTimeMs };
}

/** Answers are only ever appended, so the longer entry is the later one. */
export function mergeEntries(first: QuizEntry | null, second: QuizEntry | null): QuizEntry | null {
  if (!first || !second) return first ?? second;
  return second.answers.length > first.answers.length ? second : first;
}

/** A delayed message measures too low an offset, and the timer would show time that is gone. */
function mergeClockOffsets(currentMs: number, measuredMs: number): number {
  return currentMs - measuredMs > MAX_MESSAGE_DELAY_MS
    ? measuredMs
    : Math.max(currentMs, measuredMs);
}

/** Responses and socket messages can arrive out of order. */
export function mergeSnapshots(current: QuizSnapshot, incoming: QuizSnapshot): QuizSnapshot {
  const isIncomingOlder = Date.parse(incoming.serverTime) < Date.parse(current.serverTime);
  const latest = isIncomingOlder ? current : incoming;
  const isSameQuiz = current.state.quiz?.id === incoming.state.quiz?.id;
  return {
    ...latest,
    entry: isSameQuiz ? mergeEntries(current.entry, incoming.entry) : latest.entry,
    clockOffsetMs: mergeClockOffsets(current.clockOffsetMs, latest.clockOffsetMs),
  };
}

/** Returns today's quiz and the upcoming ones, in date order. */
export function listQuizzes({ state }: QuizSnapshot): QuizSummary[] {
  return state.quiz ? [state.quiz, ...state.upcomingQuizzes] : state.upcomingQuizzes;
}

/** Negative once the snapshot's phase has ended. */
export function getPhaseRemainingMs(snapshot: QuizSnapshot, phoneTimeMs: number): number {
  return Date.parse(snapshot.state.phaseEndsAt) - (phoneTimeMs + snapshot.clockOffsetMs);
}
