import { Asset } from 'expo-asset';

import { PHOTO_SOURCES, type PhotoPicker, type PhotoSource } from '../../src/services/photoPicker';
import { createStoredValue, type StoredValue } from './storedValue';

const SAMPLE_PHOTOS = [
  require('../assets/road.jpg'),
  require('../assets/train.jpg'),
  require('../assets/riverside.jpg'),
];
const PICK_COUNTS = { camera: 1, library: 2 };

export interface FakePhotoPicker extends PhotoPicker {
  permissions: StoredValue<Record<PhotoSource, boolean>>;
}

/** A user who takes one sample photo with the camera, or chooses two from the library. */
export function createFakePhotoPicker(): FakePhotoPicker {
  const permissions = createStoredValue('photoPermissions', { camera: true, library: true });
  let pickedCount = 0;

  function pickSamplePhoto(): string {
    const { uri } = Asset.fromModule(SAMPLE_PHOTOS[pickedCount % SAMPLE_PHOTOS.length]);
    // A phone writes every picked photo to a new file.
    return `${uri}#${Date.now()}-${pickedCount++}`;
  }

  return {
    permissions,
    async listAvailableSources() {
      await permissions.loading;
      return PHOTO_SOURCES.filter((source) => permissions.get()[source]);
    },
    async pickPhotos(source, maxCount) {
      if (!permissions.get()[source]) return [];
      return Array.from({ length: Math.min(PICK_COUNTS[source], maxCount) }, pickSamplePhoto);
    },
    // The samples are bundled assets.
    deletePhoto: async () => {},
    // A browser's FormData reads the blob, and React Native's reads its `uri`.
    createFormPart: async (uri) => Object.assign(await (await fetch(uri)).blob(), { uri }),
  };
}
