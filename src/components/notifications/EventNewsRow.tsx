import { useCanRequestNotifications } from '../../hooks/notifications/useNotificationPermission';
import { useSetEventNews } from '../../hooks/notifications/useNotificationPreferences';
import { usePermissionFlow } from '../../hooks/permissions/usePermissionFlow';
import { useLocale } from '../../hooks/useLocale';
import { ListGroup, SwitchRow } from '../ui';

interface EventNewsRowProps {
  isEnabled: boolean;
}

export function EventNewsRow({ isEnabled }: EventNewsRowProps) {
  const { settings } = useLocale().notifications;
  const setEventNews = useSetEventNews();
  const canRequestNotifications = useCanRequestNotifications();
  const { requestNotifications } = usePermissionFlow();

  function changeEventNews(isOn: boolean): void {
    setEventNews.mutate(isOn);
    if (isOn && canRequestNotifications) requestNotifications();
  }

  return (
    <ListGroup>
      <SwitchRow
        icon="flag-outline"
        title={settings.eventNews}
        subtitle={settings.eventNewsHint}
        value={setEventNews.isPending ? setEventNews.variables : isEnabled}
        isDisabled={setEventNews.isPending}
        onChange={changeEventNews}
      />
    </ListGroup>
  );
}
