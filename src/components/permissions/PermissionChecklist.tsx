import { useLocale } from '../../hooks/useLocale';
import type { PermissionSnapshot } from '../../services/permissions';
import { ListGroup } from '../ui';
import { PermissionRow } from './PermissionRow';

interface PermissionChecklistProps {
  permissions: PermissionSnapshot;
}

export function PermissionChecklist({ permissions }: PermissionChecklistProps) {
  const { checklist } = useLocale().permissions;
  const { location, motion, isLocationServiceEnabled } = permissions;
  const isAlwaysGranted = isLocationServiceEnabled && location.status === 'always';
  const isWhenInUseGranted = isLocationServiceEnabled && location.status === 'whenInUse';
  return (
    <ListGroup>
      <PermissionRow
        {...checklist.location}
        icon="location-outline"
        isGranted={isAlwaysGranted || isWhenInUseGranted}
      />
      <PermissionRow {...checklist.always} icon="infinite-outline" isGranted={isAlwaysGranted} />
      <PermissionRow
        {...checklist.motion}
        icon="walk-outline"
        isGranted={motion.status === 'granted'}
      />
    </ListGroup>
  );
}
