import { useSetEventNews } from '../../hooks/notifications/useNotificationPreferences';
import { useLocale } from '../../hooks/useLocale';
import { ListGroup, SwitchRow } from '../ui';

interface EventNewsRowProps {
  isEnabled: boolean;
}

export function EventNewsRow({ isEnabled }: EventNewsRowProps) {
  const { settings } = useLocale().notifications;
  const setEventNews = useSetEventNews();
  return (
    <ListGroup>
      <SwitchRow
        icon="sparkles-outline"
        title={settings.eventNews}
        subtitle={settings.eventNewsHint}
        value={setEventNews.isPending ? setEventNews.variables : isEnabled}
        isDisabled={setEventNews.isPending}
        onChange={(value) => setEventNews.mutate(value)}
      />
    </ListGroup>
  );
}
