import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { PhotoStorage } from './photoStorage.types';

export function createPhotoStorageAdapter(): PhotoStorage {
  const directory = new Directory(Paths.document, 'pending-photos');
  const getFile = (photoId: string): File => new File(directory, `${photoId}.jpg`);

  return {
    savePhoto(photoId, sourceUri) {
      directory.create({ idempotent: true });
      new File(sourceUri).copySync(getFile(photoId));
    },
    findPhotoUri(photoId) {
      const file = getFile(photoId);
      return file.exists ? file.uri : null;
    },
    deletePhoto(photoId) {
      const file = getFile(photoId);
      if (file.exists) file.delete();
    },
    async clearImageCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
    async createFormPart(uri) {
      // React Native's FormData streams a file from this descriptor; the API types expect a Blob.
      return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
    },
  };
}
