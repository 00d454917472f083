import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { PHOTO_SOURCES, type PhotoPicker } from '../photoPicker';

// The server keeps no more than this.
const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.85;

const SOURCE_APIS = {
  camera: {
    getPermission: ImagePicker.getCameraPermissionsAsync,
    requestPermission: ImagePicker.requestCameraPermissionsAsync,
    launch: () => ImagePicker.launchCameraAsync({ mediaTypes: 'images' }),
  },
  library: {
    getPermission: ImagePicker.getMediaLibraryPermissionsAsync,
    requestPermission: ImagePicker.requestMediaLibraryPermissionsAsync,
    launch: (maxCount: number) =>
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
  },
};

/** Always re-encodes, because the picker can return HEIC data labelled as JPEG. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the size is read from the decoded image.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > MAX_EDGE_PX) {
    image.release();
    const size = width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX };
    image = await context.resize(size).renderAsync();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}

async function deletePhoto(uri: string): Promise<void> {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    async listAvailableSources() {
      const permissions = await Promise.all(
        PHOTO_SOURCES.map((source) => SOURCE_APIS[source].getPermission()),
      );
      return PHOTO_SOURCES.filter((_, index) => permissions[index]?.status !== 'denied');
    },

    async pickPhotos(source, maxCount) {
      const { requestPermission, launch } = SOURCE_APIS[source];
      if (!(await requestPermission()).granted) return [];
      const assets = (await launch(maxCount)).assets ?? [];
      const uris: string[] = [];
      try {
        // Older Android pickers ignore `selectionLimit`. Decoding in sequence saves memory.
        for (const asset of assets.slice(0, maxCount)) uris.push(await convertToJpeg(asset.uri));
      } finally {
        // The picker's copies in the app's cache still have their EXIF location.
        await Promise.allSettled(assets.map((asset) => deletePhoto(asset.uri)));
      }
      return uris;
    },

    deletePhoto,

    // React Native's FormData reads a file from this descriptor, which the DOM types do not know.
    createFormPart: async (uri) =>
      ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  };
}
