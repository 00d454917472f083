import { useRouter } from 'expo-router';

import type { TripListItem } from '../../api/trips';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { MODE_APPEARANCE } from './appearance';
import { TripRowLayout } from './TripRowLayout';

interface TripRowProps {
  trip: TripListItem;
}

export function TripRow({ trip }: TripRowProps) {
  const { common, trips } = useLocale();
  const { formatDistance, formatDuration, formatSignedPoints, formatTimeRange } = useFormatter();
  const router = useRouter();
  const sharedProps = {
    route: trip.thumbnail.map(([lat, lon]) => ({ lat, lon })),
    timeRange: formatTimeRange(trip.startAt, trip.endAt),
    onPress: () => router.push(`/trips/${trip.id}`),
  };

  if (trip.rejectionReason !== null) {
    return (
      <TripRowLayout
        {...sharedProps}
        appearance={{ icon: 'close-circle', color: 'onSurfaceVariant' }}
        title={trips.notCounted}
        status={formatSignedPoints(trip.pointsAwarded)}
        statusColor="onSurfaceVariant"
        statusDetail={trips.rejections[trip.rejectionReason].title}
      />
    );
  }

  const modeLabel = common.modes[trip.mode];
  return (
    <TripRowLayout
      {...sharedProps}
      appearance={MODE_APPEARANCE[trip.mode]}
      modeLabel={modeLabel}
      title={`${formatDistance(trip.distanceKm)} · ${formatDuration(trip.durationS)}`}
      status={formatSignedPoints(trip.pointsAwarded)}
      statusColor="primaryText"
      statusDetail={trip.safetyScore === null ? modeLabel : `${trips.safety} ${trip.safetyScore}`}
    />
  );
}
