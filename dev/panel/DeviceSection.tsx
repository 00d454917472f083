import { useSyncExternalStore } from 'react';

import { ChipGroup, ListGroup, SectionHeader, SwitchRow, Text } from '../../src/components/ui';
import type { Option } from '../../src/components/ui';
import { useIsOnline } from '../../src/hooks/useIsOnline';
import type { LocationPermissionStatus } from '../../src/services/permissions';
import type { SectionProps } from './sectionProps';

const LOCATION_OPTIONS: Option<LocationPermissionStatus>[] = [
  { value: 'always', label: 'Always' },
  { value: 'denied', label: 'Denied' },
  { value: 'whenInUse', label: 'While using' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'undetermined', label: 'Not asked' },
];

const SWITCHABLE_PERMISSIONS = [
  { name: 'motion', title: 'Motion permission' },
  { name: 'notifications', title: 'Notification permission' },
] as const;

export function DeviceSection({ services: { connectivity, permissions } }: SectionProps) {
  const isOnline = useIsOnline();
  const snapshot = useSyncExternalStore(permissions.snapshot.subscribe, permissions.snapshot.get);
  return (
    <>
      <SectionHeader title="Phone" />
      <ListGroup>
        <SwitchRow title="Online" value={isOnline} onChange={connectivity.setOnline} />
        <SwitchRow
          title="Location services"
          value={snapshot.isLocationServiceEnabled}
          onChange={(isLocationServiceEnabled) => permissions.update({ isLocationServiceEnabled })}
        />
        {SWITCHABLE_PERMISSIONS.map(({ name, title }) => (
          <SwitchRow
            key={name}
            title={title}
            value={snapshot[name].status === 'granted'}
            onChange={(isGranted) =>
              permissions.update({
                [name]: { status: isGranted ? 'granted' : 'denied', canAskAgain: isGranted },
              })
            }
          />
        ))}
      </ListGroup>
      <Text variant="caption">Location permission</Text>
      <ChipGroup
        accessibilityLabel="Location permission"
        options={LOCATION_OPTIONS}
        value={snapshot.location.status}
        onChange={(status) =>
          permissions.update({ location: { status, canAskAgain: status !== 'denied' } })
        }
      />
    </>
  );
}
