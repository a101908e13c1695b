import type { PhotoStorage } from '@/services/photoStorage/photoStorage.types';
import type { KeyValueStore } from '@/services/storage/storage.types';

/** Keeps each photo's URI in store, so a data: or http: URI survives a reload. */
export function createFakePhotoStorage(store: KeyValueStore): PhotoStorage {
  return {
    savePhoto: (photoId, sourceUri) => store.set(photoId, sourceUri),
    findPhotoUri: (photoId) => store.getString(photoId) ?? null,
    deletePhoto: (photoId) => store.remove(photoId),
    clearImageCache: () => Promise.resolve(),
    createFormPart: async (uri) => (await fetch(uri)).blob(),
  };
}
