export const PHOTO_SOURCES = ['camera', 'library'] as const;

export type PhotoSource = (typeof PHOTO_SOURCES)[number];

export interface PhotoPicker {
  /** The sources whose permission the user has not refused. */
  listAvailableSources(): Promise<PhotoSource[]>;
  /**
   * Asks for the permission of `source` if needed, and resolves to the URIs of at most `maxCount`
   * JPEG files. The result is empty if the user refuses or cancels.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** Deletes the file at a URI from `pickPhotos`, unless the system has already purged it. */
  deletePhoto(uri: string): Promise<void>;
  /** Returns the value that `FormData.append` needs to upload the photo at `uri`. */
  createFormPart(uri: string): Promise<Blob>;
}
