import { useSetAtom } from 'jotai';

import type { InviteResult } from '../../api/invites';
import { toastAtom } from '../../state/toast';
import { useFormatter } from '../useFormatter';
import { useLocale } from '../useLocale';

/** Returns a function that tells a user who just signed in whether their code paid the bonus. */
export function useShowInviteResult(): (result: InviteResult) => void {
  const messages = useLocale().invite.result;
  const { formatPoints } = useFormatter();
  const setToast = useSetAtom(toastAtom);
  return ({ status, bonusPoints }) =>
    setToast(
      status === 'paid'
        ? { text: messages.paid(formatPoints(bonusPoints)), tone: 'positive' }
        : { text: messages[status], tone: 'negative' },
    );
}
