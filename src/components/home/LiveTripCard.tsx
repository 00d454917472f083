import { useTrackerSnapshot } from '../../hooks/tracking/useTrackerSnapshot';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Card, Column, IconTile, Row, Stat, Text } from '../ui';
import { ElapsedTime } from './ElapsedTime';

/** The only part of Home that subscribes to the live distance. */
export function LiveTripCard() {
  const { home, report } = useLocale();
  const { formatDistance } = useFormatter();
  const state = useTrackerSnapshot((snapshot) => snapshot.state);
  const distance = useTrackerSnapshot((snapshot) => formatDistance(snapshot.liveDistanceKm));
  if (state.status !== 'recording') return null;

  return (
    <Card border="positive">
      <Row gap="md">
        <IconTile name="navigate" color="positive" />
        <Column isFlexible>
          <Text variant="bodyStrong" role="heading">
            {home.tripInProgress}
          </Text>
          <Text variant="caption">{home.tripEndsByItself}</Text>
        </Column>
      </Row>
      <Row>
        <Column isFlexible>
          <Stat variant="figure" label={report.distance} value={distance} />
        </Column>
        <Column isFlexible>
          <ElapsedTime startMs={state.startMs} />
        </Column>
      </Row>
    </Card>
  );
}
