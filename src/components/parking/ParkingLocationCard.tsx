import { useRouter } from 'expo-router';

import { useDirections } from '../../hooks/parking/useDirections';
import type { ParkingLocation } from '../../hooks/parking/useParking';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { MINUTE_MS } from '../../utils/time';
import { Button, Card, Column, ErrorText, Row, Text } from '../ui';
import { ParkingMarker } from './ParkingMarker';

interface ParkingLocationCardProps {
  location: ParkingLocation;
  isNewest: boolean;
}

export function ParkingLocationCard({ location, isNewest }: ParkingLocationCardProps) {
  const { parking } = useLocale().trips;
  const { formatDay, formatTime, formatTimeAgo } = useFormatter();
  const router = useRouter();
  const directions = useDirections();
  const nowMs = useNow(MINUTE_MS);
  const { tripId, coordinate, timeMs, isConfirmed } = location;

  return (
    <Card>
      <Row gap="md">
        <ParkingMarker isConfirmed={isConfirmed} />
        <Column gap="xxs" isFlexible>
          <Text variant="caption">
            {isConfirmed ? parking.lastParking : parking.unconfirmed} ·{' '}
            {formatTimeAgo(timeMs, nowMs)}
          </Text>
          <Text variant="heading">
            {formatDay(timeMs, nowMs)} · {formatTime(timeMs)}
          </Text>
        </Column>
      </Row>
      {!isConfirmed && <Text variant="caption">{parking.unconfirmedHint}</Text>}
      <Column gap="xs">
        <Button
          label={parking.directions}
          accessibilityLabel={isConfirmed ? parking.directions : parking.unconfirmedDirections}
          icon="navigate"
          variant={isNewest ? 'primary' : 'secondary'}
          onPress={() => directions.mutate(coordinate)}
        />
        <ErrorText error={directions.isError ? parking.noMapsApp : null} />
        {isConfirmed && isNewest && (
          <Button
            label={parking.viewTrip}
            variant="link"
            isCompact
            onPress={() => router.push(`/trips/${tripId}`)}
          />
        )}
      </Column>
    </Card>
  );
}
