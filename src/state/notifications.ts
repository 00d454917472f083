import { createStoredAtom } from './storedAtoms';

/** Newest last. Kept across a sign-out, so that signing in again repeats no alert. */
export const shownMessageIdsAtom = createStoredAtom<string[]>('device', 'shownMessageIds', []);
