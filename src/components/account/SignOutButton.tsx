import { useState } from 'react';

import { useSignOut } from '../../hooks/account/useSignOut';
import { useTrackerSnapshot } from '../../hooks/tracking/useTrackerSnapshot';
import { useLocale } from '../../hooks/useLocale';
import { useToast } from '../../hooks/useToast';
import { Button, ConfirmSheet, Notice } from '../ui';

export function SignOutButton() {
  const { account } = useLocale();
  const { showError } = useToast();
  const signOut = useSignOut();
  const unsentTripCount = useTrackerSnapshot((snapshot) => snapshot.pendingTrips.length);
  const [step, setStep] = useState<'closed' | 'asking' | 'confirmed'>('closed');
  return (
    <>
      <Button label={account.signOut} variant="link" isCompact onPress={() => setStep('asking')} />
      <ConfirmSheet
        isVisible={step === 'asking'}
        title={account.signOutTitle}
        message={account.signOutMessage}
        confirmLabel={account.signOut}
        isDestructive={false}
        onConfirm={() => setStep('confirmed')}
        onClose={() => setStep('closed')}
        onClosed={() => step === 'confirmed' && signOut().catch(showError)}
      >
        {unsentTripCount > 0 && (
          <Notice icon="cloud-upload-outline" title={account.signOutUnsent(unsentTripCount)} />
        )}
      </ConfirmSheet>
    </>
  );
}
