import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import type { PendingTrip } from '../../tracking/tracker';
import { SECOND_MS } from '../../utils/time';
import { TripRowLayout } from './TripRowLayout';

interface PendingTripRowProps {
  trip: PendingTrip;
  onPress: () => void;
}

export function PendingTripRow({ trip, onPress }: PendingTripRowProps) {
  const { pending } = useLocale().trips;
  const { formatDistance, formatDuration, formatTimeRange } = useFormatter();
  const isRefused = trip.refusalMessage !== null;
  const color = isRefused ? 'negative' : 'onSurfaceVariant';
  const durationS = (trip.endMs - trip.startMs) / SECOND_MS;
  return (
    <TripRowLayout
      route={trip.route}
      appearance={{ icon: isRefused ? 'alert-circle' : 'cloud-upload', color }}
      title={`${formatDistance(trip.distanceKm)} · ${formatDuration(durationS)}`}
      timeRange={formatTimeRange(trip.startMs, trip.endMs)}
      status={isRefused ? pending.refused : pending.uploading}
      statusColor={color}
      statusDetail={pending.savedOnPhone}
      onPress={onPress}
    />
  );
}
