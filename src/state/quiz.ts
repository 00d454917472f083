import { createStoredAtom } from './storedAtoms';

export const quizReminderEnabledAtom = createStoredAtom('device', 'quizReminderEnabled', true);
