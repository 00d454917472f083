import { useTrackerSnapshot } from '../../hooks/tracking/useTrackerSnapshot';
import { useLocale } from '../../hooks/useLocale';
import { Notice } from '../ui';

/** Explains why a finished trip is missing from today's points. */
export function PendingTripsNotice() {
  const { home } = useLocale();
  const tripCount = useTrackerSnapshot(
    ({ pendingTrips }) => pendingTrips.filter((trip) => trip.refusalMessage === null).length,
  );
  if (tripCount === 0) return null;

  return (
    <Notice
      icon="cloud-upload-outline"
      title={home.pendingTrips(tripCount)}
      message={home.pendingTripsHint}
    />
  );
}
