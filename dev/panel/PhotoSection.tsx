import { useSyncExternalStore } from 'react';

import { ListGroup, SectionHeader, SwitchRow } from '../../src/components/ui';
import { PHOTO_SOURCES_KEY } from '../../src/hooks/community/usePhotoPicker';
import { useRuntime } from '../../src/hooks/useRuntime';
import { PHOTO_SOURCES, type PhotoSource } from '../../src/services/photoPicker';
import type { SectionProps } from './sectionProps';

const TITLES = { camera: 'Camera permission', library: 'Photo library permission' };

export function PhotoSection({ services: { photoPicker } }: SectionProps) {
  const { queryClient } = useRuntime();
  const { permissions } = photoPicker;
  const isGranted = useSyncExternalStore(permissions.subscribe, permissions.get);

  async function setPermission(source: PhotoSource, value: boolean): Promise<void> {
    await permissions.set({ ...isGranted, [source]: value });
    // On a phone, returning from Settings triggers this read.
    await queryClient.invalidateQueries({ queryKey: PHOTO_SOURCES_KEY });
  }

  return (
    <>
      <SectionHeader title="Photos" />
      <ListGroup>
        {PHOTO_SOURCES.map((source) => (
          <SwitchRow
            key={source}
            title={TITLES[source]}
            value={isGranted[source]}
            onChange={(value) => setPermission(source, value)}
          />
        ))}
      </ListGroup>
    </>
  );
}
