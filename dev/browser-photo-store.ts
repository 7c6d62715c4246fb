import type { PhotoStore } from '@/context/app-services';
import { encodePhoto } from '@/device/photos';

const KEY_PREFIX = 'photo:';

/** Keeps photos in localStorage as data URIs, because expo-file-system has no browser build. */
export const browserPhotoStore: PhotoStore = {
  async savePhoto(pickedUri, fileName) {
    const { base64 } = await encodePhoto(pickedUri, { base64: true });
    localStorage.setItem(KEY_PREFIX + fileName, `data:image/jpeg;base64,${base64}`);
  },
  getPhotoUri: (fileName) => localStorage.getItem(KEY_PREFIX + fileName) ?? 'data:,',
  deletePhotosExcept(retainedFileNames) {
    const retainedKeys = retainedFileNames.map((fileName) => KEY_PREFIX + fileName);
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEY_PREFIX) && !retainedKeys.includes(key)) localStorage.removeItem(key);
    }
  },
};
