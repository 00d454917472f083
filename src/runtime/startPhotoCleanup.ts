import { Image } from 'expo-image';

import { postDraftAtom } from '../state/community';
import type { Runtime } from './createRuntime';

/** Deletes a photo's file once it leaves the post draft, and the cached photos at sign-out. */
export function startPhotoCleanup({ services, session, store }: Runtime): void {
  let previousUris = store.get(postDraftAtom).photoUris;
  store.sub(postDraftAtom, () => {
    const { photoUris } = store.get(postDraftAtom);
    const removedUris = previousUris.filter((uri) => !photoUris.includes(uri));
    previousUris = photoUris;
    for (const uri of removedUris) services.photoPicker.deletePhoto(uri).catch(console.error);
  });
  session.subscribe(({ status }) => {
    if (status === 'signedOut') Image.clearDiskCache().catch(console.error);
  });
}
