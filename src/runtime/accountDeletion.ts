import { LOCALES } from '../i18n';
import { isDeletionRequestedAtom } from '../state/account';
import { languageAtom } from '../state/settings';
import { toastAtom } from '../state/toast';
import type { Runtime } from './createRuntime';

/** Unlike a sign-out, it also deletes the unsent trips, which no account can upload any more. */
export async function finishAccountDeletion({ session, store, tracker }: Runtime): Promise<void> {
  try {
    await tracker.clearLocalData();
  } finally {
    await session.signOut();
  }
  const text = LOCALES[store.get(languageAtom)].account.deleteDone;
  store.set(toastAtom, { text, tone: 'positive' });
}

/** After a deletion request, a refusal of the current token confirms the deletion. */
export async function handleRefusedToken(runtime: Runtime, token: string): Promise<void> {
  const { session, store } = runtime;
  const isAccountDeleted =
    store.get(isDeletionRequestedAtom) && (await session.getCredentials())?.token === token;
  await (isAccountDeleted ? finishAccountDeletion(runtime) : session.discardToken(token));
}
