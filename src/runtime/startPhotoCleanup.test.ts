import { Image } from 'expo-image';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createDefaultApiServer } from '../../test/apiServer';
import { TEST_CREDENTIALS } from '../../test/apiServer/routes/auth';
import { postDraftAtom } from '../state/community';
import { createRuntime } from './createRuntime';

async function startWithDraftPhotos(photoUris) {
  jest.useFakeTimers();
  const services = createFakeServices({ now: Date.now }, createDefaultApiServer().transport);
  const deletePhoto = jest.spyOn(services.photoPicker, 'deletePhoto');
  const { restoration, session, store } = createRuntime(services);
  await restoration;
  await session.signIn(TEST_CREDENTIALS);
  store.set(postDraftAtom, { body: '', photoUris });
  return { deletePhoto, session, store };
}

it('deletes only the photo that left the draft', async () => {
  const { deletePhoto, store } = await startWithDraftPhotos(['a', 'b']);

  store.set(postDraftAtom, { body: '', photoUris: ['b'] });

  expect(deletePhoto.mock.calls).toEqual([['a']]);
});

it('deletes the draft photos at sign-out', async () => {
  const { deletePhoto, session } = await startWithDraftPhotos(['a', 'b']);

  await session.signOut();

  expect(deletePhoto.mock.calls).toEqual([['a'], ['b']]);
});

it('clears the cached photos at sign-out', async () => {
  const { session } = await startWithDraftPhotos([]);
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

  await session.signOut();

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
