import type { TripDetail } from '../../api/trips';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Column, Row, Text } from '../ui';
import { TripScoreRing } from './TripScoreRing';

interface TripHeadlineProps {
  trip: TripDetail;
}

export function TripHeadline({ trip }: TripHeadlineProps) {
  const { trips } = useLocale();
  const { formatDistance, formatSignedPoints, formatTimeRange, formatWeekdayDate } = useFormatter();
  const isScored = trip.state === 'scored';
  return (
    <Row>
      <Column gap="xxs" isFlexible>
        <Text variant="caption">
          {formatWeekdayDate(trip.startAt)} · {formatTimeRange(trip.startAt, trip.endAt)}
        </Text>
        <Text variant={isScored ? 'display' : 'title'} role="heading">
          {isScored ? formatDistance(trip.distanceKm) : trips.notCounted}
        </Text>
        {isScored && (
          <Text variant="bodyStrong" color="primaryText">
            {trips.pointsEarned(formatSignedPoints(trip.pointsAwarded))}
          </Text>
        )}
      </Column>
      <TripScoreRing trip={trip} />
    </Row>
  );
}
