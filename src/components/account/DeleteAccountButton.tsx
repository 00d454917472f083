import { useState } from 'react';

import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { Button, ConfirmSheet } from '../ui';
import { LostRewards } from './LostRewards';

export function DeleteAccountButton() {
  const { account } = useLocale();
  const { session } = useRuntime();
  const { showSuccess, showError } = useToast();
  const deleteAccount = useDeleteAccount();
  const [isOpen, setIsOpen] = useState(false);

  function finishDeletion(): void {
    if (deleteAccount.isError) deleteAccount.reset();
    if (!deleteAccount.isSuccess) return;
    session.signOut().then(() => showSuccess(account.deleteDone), showError);
  }

  return (
    <>
      <Button
        label={account.deleteAccount}
        variant="destructiveLink"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isVisible={isOpen && !deleteAccount.isSuccess}
        title={account.deleteTitle}
        message={account.deleteMessage}
        confirmLabel={account.deleteAccount}
        isConfirming={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={() => deleteAccount.mutate()}
        onClose={() => setIsOpen(deleteAccount.isPending)}
        onClosed={finishDeletion}
      >
        <LostRewards />
      </ConfirmSheet>
    </>
  );
}
