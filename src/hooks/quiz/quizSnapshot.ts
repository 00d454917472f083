import type { QuizEntry, QuizSummary, QuizToday } from '../../api/quiz';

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

/** Responses and socket messages can arrive out of order. */
export function mergeSnapshots(current: QuizSnapshot, incoming: QuizSnapshot): QuizSnapshot {
  const isIncomingOlder = Date.parse(incoming.serverTime) < Date.parse(current.serverTime);
  const latest = isIncomingOlder ? current : incoming;
  if (current.state.quiz?.id !== incoming.state.quiz?.id) return latest;
  return { ...latest, entry: mergeEntries(current.entry, incoming.entry) };
}

/** Returns today's quiz and the upcoming ones, in date order. */
export function listQuizzes({ state }: QuizSnapshot): QuizSummary[] {
  return state.quiz ? [state.quiz, ...state.upcomingQuizzes] : state.upcomingQuizzes;
}

/** Negative once the snapshot's phase has ended. */
export function getPhaseRemainingMs(snapshot: QuizSnapshot, phoneTimeMs: number): number {
  return Date.parse(snapshot.state.phaseEndsAt) - (phoneTimeMs + snapshot.clockOffsetMs);
}
