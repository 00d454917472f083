import { useState } from 'react';

import type { TripDetail } from '../../api/trips';
import { useDeleteTrip } from '../../hooks/trips/useTrip';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoBack } from '../../hooks/useGoBack';
import { useLocale } from '../../hooks/useLocale';
import { useToast } from '../../hooks/useToast';
import { Button, ConfirmSheet } from '../ui';

interface DeleteTripButtonProps {
  trip: TripDetail;
}

export function DeleteTripButton({ trip }: DeleteTripButtonProps) {
  const { common, trips } = useLocale();
  const { formatPoints } = useFormatter();
  const { showSuccess } = useToast();
  const goBack = useGoBack();
  const deletion = useDeleteTrip(trip.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    deletion.reset();
    setIsSheetOpen(true);
  }

  function closeSheet(): void {
    if (!deletion.isPending) setIsSheetOpen(false);
  }

  function leaveIfDeleted(): void {
    if (!deletion.isSuccess) return;
    showSuccess(trips.deletion.done);
    goBack();
  }

  return (
    <>
      <Button
        label={trips.deletion.action}
        icon="trash-outline"
        variant="destructiveLink"
        onPress={openSheet}
      />
      <ConfirmSheet
        isVisible={isSheetOpen && !deletion.isSuccess}
        title={trips.deletion.title}
        message={
          trip.pointsAwarded > 0
            ? trips.deletion.pointsWarning(formatPoints(trip.pointsAwarded))
            : trips.deletion.warning
        }
        confirmLabel={common.delete}
        isConfirming={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={closeSheet}
        onClosed={leaveIfDeleted}
      />
    </>
  );
}
