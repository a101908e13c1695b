/** Keeps meal photos on the phone until they are uploaded. Camera files are only temporary. */
export interface PhotoStorage {
  /** Copies the JPEG at sourceUri into durable storage. */
  savePhoto(photoId: string, sourceUri: string): void;
  /** Returns null when the photo does not exist. The URI can change when the app is updated. */
  findPhotoUri(photoId: string): string | null;
  deletePhoto(photoId: string): void;
  /** Deletes the cached copies of photos that were downloaded from the server. */
  clearImageCache(): Promise<void>;
  /** Returns the FormData value that uploads the JPEG at uri. */
  createFormPart(uri: string): Promise<Blob>;
}
