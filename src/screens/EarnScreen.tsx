import { router } from 'expo-router';

import {
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
} from '../components/ui';
import { useLocale } from '../hooks/useLocale';

export function EarnScreen() {
  const { earn } = useLocale().rewards;
  return (
    <Screen title={earn.title}>
      <ScrollContent>
        <SectionHeader title={earn.automaticTitle} />
        <ListGroup>
          <ListRow {...earn.trips} leading={<IconTile name="navigate" />} />
          <ListRow {...earn.distance} leading={<IconTile name="map" color="transit" />} />
          <ListRow
            {...earn.grade}
            leading={<IconTile name="shield-checkmark" color="positive" />}
            onPress={() => router.push('/grade')}
          />
        </ListGroup>
        <SectionHeader title={earn.extraTitle} />
        <ListGroup>
          <ListRow
            {...earn.invite}
            leading={<IconTile name="people" />}
            onPress={() => router.push('/invite')}
          />
          <ListRow
            {...earn.quiz}
            leading={<IconTile name="trophy" color="caution" />}
            onPress={() => router.push('/quiz')}
          />
          <ListRow
            {...earn.events}
            leading={<IconTile name="flag" color="positive" />}
            onPress={() => router.push('/events')}
          />
          <ListRow
            {...earn.community}
            leading={<IconTile name="chatbubbles" color="transit" />}
            onPress={() => router.dismissTo('/community')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
