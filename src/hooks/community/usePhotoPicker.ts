import { useMutation, useQuery } from '@tanstack/react-query';

import type { PhotoSource } from '../../services/photoPicker';
import { useRuntime } from '../useRuntime';

export const PHOTO_SOURCES_KEY = ['photoSources'];

interface PhotoPickerState {
  /** Undefined until the permissions are read. */
  sources: PhotoSource[] | undefined;
  pickPhotos(request: { source: PhotoSource; maxCount: number }): void;
  /** The source whose photos are being picked or converted. */
  pendingSource: PhotoSource | undefined;
  hasFailed: boolean;
}

export function usePhotoPicker(onPicked: (uris: string[]) => void): PhotoPickerState {
  const { photoPicker } = useRuntime().services;
  // Always stale, so that a permission changed in Settings is read again on the next foreground.
  const sourcesQuery = useQuery({
    queryKey: PHOTO_SOURCES_KEY,
    queryFn: () => photoPicker.listAvailableSources(),
    staleTime: 0,
  });
  const mutation = useMutation({
    mutationFn: ({ source, maxCount }: { source: PhotoSource; maxCount: number }) =>
      photoPicker.pickPhotos(source, maxCount),
    onSuccess: (uris) => {
      if (uris.length > 0) onPicked(uris);
    },
    onSettled: () => sourcesQuery.refetch(),
  });

  return {
    sources: sourcesQuery.data,
    pickPhotos: mutation.mutate,
    pendingSource: mutation.isPending ? mutation.variables.source : undefined,
    hasFailed: mutation.isError,
  };
}
