import { createStoredAtom } from './storedAtoms';

export const supportDraftAtom = createStoredAtom('account', 'supportDraft', '');
