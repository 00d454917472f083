import type { GradeStanding } from '../../api/reports';
import { useTrackerSnapshot } from '../../hooks/tracking/useTrackerSnapshot';
import { useLocale } from '../../hooks/useLocale';
import { Notice } from '../ui';

interface FirstTripNoticeProps {
  standing: GradeStanding;
}

/** Tells a user without a recent trip that there is no start button to look for. */
export function FirstTripNotice({ standing }: FirstTripNoticeProps) {
  const { home } = useLocale();
  const isAwaitingTrip = useTrackerSnapshot(
    ({ state, pendingTrips }) => state.status === 'idle' && pendingTrips.length === 0,
  );
  const hasRecentTrip = standing.ecoScore !== null;
  if (hasRecentTrip || !isAwaitingTrip) return null;

  return (
    <Notice
      icon="navigate"
      color="primaryText"
      title={home.firstTrip}
      message={home.firstTripHint}
    />
  );
}
