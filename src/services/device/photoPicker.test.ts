import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { BLOCKED, DENIED, GRANTED, UNDETERMINED } from '../../../test/nativePermissions';
import { createDevicePhotoPicker } from './photoPicker';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ exists: uri !== 'purged', delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-image-picker');
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = createDevicePhotoPicker();
const resize = jest.fn().mockReturnThis();

function mockPickedAssets(uris, size = { width: 800, height: 600 }) {
  const result = { canceled: !uris, assets: uris?.map((uri) => ({ uri })) ?? null };
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(result);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(result);
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri) => ({
    resize,
    release() {},
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
    }),
  }));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(GRANTED);
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue(GRANTED);
});

it.each([
  [UNDETERMINED, UNDETERMINED, ['camera', 'library']],
  [DENIED, GRANTED, ['library']],
  [GRANTED, BLOCKED, ['camera']],
])('lists the sources that are not refused (%#)', async (camera, library, expectedSources) => {
  jest.mocked(ImagePicker.getCameraPermissionsAsync).mockResolvedValue(camera);
  jest.mocked(ImagePicker.getMediaLibraryPermissionsAsync).mockResolvedValue(library);

  expect(await picker.listAvailableSources()).toEqual(expectedSources);
});

it('does not open the camera after a refusal', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(DENIED);

  expect(await picker.pickPhotos('camera', 4)).toEqual([]);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('returns nothing when the user cancels', async () => {
  mockPickedAssets(null);

  expect(await picker.pickPhotos('library', 4)).toEqual([]);
});

it('re-encodes every photo as JPEG, whatever its file name', async () => {
  mockPickedAssets(['a.heic', 'b.jpg']);

  expect(await picker.pickPhotos('library', 4)).toEqual(['a.heic.jpeg', 'b.jpg.jpeg']);
});

it('drops the photos beyond the limit that the system picker ignored', async () => {
  mockPickedAssets(['a', 'b', 'c']);

  expect(await picker.pickPhotos('library', 2)).toEqual(['a.jpeg', 'b.jpeg']);
});

it.each([
  [{ width: 4032, height: 3024 }, [[{ width: 1600 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 1600 }]]],
  [{ width: 1600, height: 900 }, []],
])('limits the longer edge of %j to 1,600 px', async (size, expectedCalls) => {
  mockPickedAssets(['a'], size);

  await picker.pickPhotos('camera', 1);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

it('describes a photo as a JPEG file part', async () => {
  expect(await picker.createFormPart('file:///a.jpg')).toEqual({
    uri: 'file:///a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it("deletes the picker's copies and keeps the re-encoded files", async () => {
  mockPickedAssets(['a', 'b']);

  await picker.pickPhotos('library', 1);

  expect(mockDeleteFile.mock.calls).toEqual([['a'], ['b']]);
});

it('skips the deletion of a file that the system has purged', async () => {
  await picker.deletePhoto('purged');

  expect(mockDeleteFile).not.toHaveBeenCalled();
});
