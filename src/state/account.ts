import { createStoredAtom } from './storedAtoms';

/** Set before DELETE /me is sent, because the response can be lost after the server has deleted. */
export const isDeletionRequestedAtom = createStoredAtom('account', 'isDeletionRequested', false);
