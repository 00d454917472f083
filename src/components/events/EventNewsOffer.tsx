import { router } from 'expo-router';

import { useNotificationPreferences } from '../../hooks/notifications/useNotificationPreferences';
import { useLocale } from '../../hooks/useLocale';
import { ListGroup, ListRow } from '../ui';

/** Links to the opt-in, and renders nothing once the user has opted in. */
export function EventNewsOffer() {
  const { offers } = useLocale().notifications;
  const preferences = useNotificationPreferences().data;
  if (preferences === undefined || preferences.isEventNewsEnabled) return null;
  return (
    <ListGroup>
      <ListRow
        icon="notifications-outline"
        title={offers.eventNews}
        onPress={() => router.push('/settings/notifications')}
      />
    </ListGroup>
  );
}
