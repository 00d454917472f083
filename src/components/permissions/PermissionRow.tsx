import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { iconSize } from '../../theme';
import { Icon, type IconName, ListRow, Text } from '../ui';

interface PermissionRowProps {
  title: string;
  purpose: string;
  icon: IconName;
  isGranted: boolean;
}

export function PermissionRow({ title, purpose, icon, isGranted }: PermissionRowProps) {
  const { permissions } = useLocale();
  const statusLabel = isGranted ? permissions.allowed(title) : permissions.notAllowed(title);
  return (
    <ListRow
      title={title}
      subtitle={purpose}
      icon={icon}
      trailing={
        <View accessible role="img" aria-label={statusLabel}>
          {isGranted ? (
            <Icon name="checkmark-circle" color="positive" size={iconSize.lg} />
          ) : (
            <Text variant="captionStrong" color="caution">
              {permissions.needed}
            </Text>
          )}
        </View>
      }
    />
  );
}
