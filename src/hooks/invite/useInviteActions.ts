import { setStringAsync } from 'expo-clipboard';

import type { InviteOverview } from '../../api/invites';
import { useFormatter } from '../useFormatter';
import { useLocale } from '../useLocale';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

// Opens app/join.tsx.
const JOIN_URL = 'gilmoa://join';

interface InviteActions {
  copyCode(overview: InviteOverview): void;
  shareInvite(overview: InviteOverview): void;
}

export function useInviteActions(): InviteActions {
  const { invite } = useLocale();
  const { formatPoints } = useFormatter();
  const { shareSheet } = useRuntime().services;
  const { showSuccess, showError } = useToast();
  return {
    copyCode({ code }) {
      setStringAsync(code).then(() => showSuccess(invite.codeCopied), showError);
    },
    shareInvite({ code, bonusPoints }) {
      const link = `${JOIN_URL}?code=${code}`;
      const message = invite.shareMessage(code, formatPoints(bonusPoints), link);
      shareSheet.shareText(message).catch(showError);
    },
  };
}
