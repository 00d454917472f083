import { useCanRequestNotifications } from '../../hooks/notifications/useNotificationPermission';
import { usePermissionFlow } from '../../hooks/permissions/usePermissionFlow';
import { useLocale } from '../../hooks/useLocale';
import { Notice } from '../ui';

interface NotificationOfferProps {
  /** What the user gains on this screen. */
  message: string;
}

/** Renders nothing once the permission is granted or the system no longer shows its prompt. */
export function NotificationOffer({ message }: NotificationOfferProps) {
  const { title, action } = useLocale().permissions.notifications;
  const canRequest = useCanRequestNotifications();
  const { requestNotifications } = usePermissionFlow();
  if (!canRequest) return null;
  return (
    <Notice
      icon="notifications-outline"
      title={title}
      message={message}
      action={{ label: action, onPress: requestNotifications }}
    />
  );
}
