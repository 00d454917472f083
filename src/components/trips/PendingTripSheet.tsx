import { useMutation } from '@tanstack/react-query';

import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import type { PendingTrip } from '../../tracking/tracker';
import { Button, ConfirmSheet, Sheet, Text } from '../ui';

interface PendingTripSheetProps {
  trip: PendingTrip;
  isVisible: boolean;
  onClose: () => void;
}

/** Explains why a trip is still on the phone, and lets the user discard a refused one. */
export function PendingTripSheet({ trip, isVisible, onClose }: PendingTripSheetProps) {
  const { common, trips } = useLocale();
  const { tracker } = useRuntime();
  const discard = useMutation({
    mutationFn: () => tracker.discardPendingTrip(trip.id),
    onSuccess: onClose,
  });

  if (trip.refusalMessage === null) {
    return (
      <Sheet isVisible={isVisible} title={trips.pending.uploadingTitle} onClose={onClose}>
        <Text color="onSurfaceVariant">{trips.pending.uploadingHint}</Text>
        <Button label={common.done} variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={trips.pending.refusedTitle}
      message={trip.refusalMessage}
      confirmLabel={trips.pending.discard}
      isConfirming={discard.isPending}
      error={discard.error}
      onConfirm={() => discard.mutate()}
      onClose={onClose}
    >
      <Text color="onSurfaceVariant">{trips.pending.discardHint}</Text>
    </ConfirmSheet>
  );
}
