import type { TripDetail } from '../../api/trips';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Notice } from '../ui';
import { DrivingEventList } from './DrivingEventList';
import { PointsBreakdown } from './PointsBreakdown';
import { SpeedChart } from './SpeedChart';
import { TripModeControl } from './TripModeControl';
import { TripStatsCard } from './TripStatsCard';

interface ScoredTripSectionsProps {
  trip: TripDetail;
}

export function ScoredTripSections({ trip }: ScoredTripSectionsProps) {
  const { gap, overlap } = useLocale().trips;
  const { formatDistance } = useFormatter();
  return (
    <>
      <TripModeControl trip={trip} />
      <TripStatsCard trip={trip} />
      <SpeedChart trip={trip} />
      {trip.route.some((segment) => segment.isGap) && (
        <Notice icon="cellular-outline" title={gap.title} message={gap.message} />
      )}
      {trip.overlapDistanceKm > 0 && (
        <Notice
          icon="copy-outline"
          title={overlap.title}
          message={overlap.message(formatDistance(trip.overlapDistanceKm))}
        />
      )}
      {trip.mode === 'car' && <DrivingEventList events={trip.events} />}
      <PointsBreakdown trip={trip} />
    </>
  );
}
