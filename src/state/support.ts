import { EMPTY_DRAFT } from './draft';
import { createStoredAtom } from './storedAtoms';

export const supportDraftAtom = createStoredAtom('account', 'ticketDraft', EMPTY_DRAFT);
