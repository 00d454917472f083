import { useState } from 'react';

import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { finishAccountDeletion } from '../../runtime/accountDeletion';
import { Button, ConfirmSheet } from '../ui';
import { LostRewards } from './LostRewards';

export function DeleteAccountButton() {
  const { account } = useLocale();
  const runtime = useRuntime();
  const { showError } = useToast();
  const deleteAccount = useDeleteAccount();
  const [isOpen, setIsOpen] = useState(false);

  function handleClosed(): void {
    if (deleteAccount.isError) deleteAccount.reset();
    if (deleteAccount.isSuccess) finishAccountDeletion(runtime).catch(showError);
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
        onClosed={handleClosed}
      >
        <LostRewards />
      </ConfirmSheet>
    </>
  );
}
