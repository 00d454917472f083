import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { usePermissionFlow } from '../../hooks/permissions/usePermissionFlow';
import { useLocale } from '../../hooks/useLocale';
import { Button, Card, Column, IconTile, Row, Text } from '../ui';

export function NotificationPermissionCard() {
  const { settings } = useLocale().notifications;
  const permission = useNotificationPermission();
  const { requestNotifications, openSettings, isRequesting } = usePermissionFlow();
  if (!permission) return null;

  const isGranted = permission.status === 'granted';
  return (
    <Card border={isGranted ? undefined : 'caution'}>
      <Row gap="md" align="flex-start">
        <IconTile
          name={isGranted ? 'notifications' : 'notifications-off'}
          color={isGranted ? 'positive' : 'caution'}
        />
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong">
            {isGranted ? settings.allowedTitle : settings.deniedTitle}
          </Text>
          <Text variant="caption">
            {isGranted ? settings.allowedMessage : settings.deniedMessage}
          </Text>
        </Column>
      </Row>
      {!isGranted && (
        <Button
          label={permission.canAskAgain ? settings.allow : settings.openSystemSettings}
          isLoading={isRequesting}
          onPress={permission.canAskAgain ? requestNotifications : openSettings}
        />
      )}
    </Card>
  );
}
