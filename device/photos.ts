import { Directory, File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import type { PhotoPicker, PhotoStore } from '@/context/app-services';

const PHOTO_WIDTH = 512;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    // allowsEditing selects UIImagePickerController. The PHPicker path crashes on iOS 27.1.
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
    const asset = result.assets?.[0];
    return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
  },
  openPermissionSettings: () => Linking.openSettings(),
};

/** Downscales to a JPEG in the cache. Re-encoding also drops EXIF data, such as the location. */
export async function encodePhoto(sourceUri: string, options?: SaveOptions): Promise<ImageResult> {
  const image = await ImageManipulator.manipulate(sourceUri)
    .resize({ width: PHOTO_WIDTH })
    .renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, ...options });
}

// The documents directory, because the system may purge the cache that holds a picked file.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

export const photoStore: PhotoStore = {
  async savePhoto(pickedUri, fileName) {
    try {
      const encodedFile = new File((await encodePhoto(pickedUri)).uri);
      getPhotoDirectory().create({ idempotent: true });
      await encodedFile.move(new File(getPhotoDirectory(), fileName));
    } finally {
      new File(pickedUri).delete();
    }
  },
  getPhotoUri: (fileName) => new File(getPhotoDirectory(), fileName).uri,
  deletePhotosExcept(retainedFileNames) {
    const directory = getPhotoDirectory();
    if (!directory.exists) return;
    for (const file of directory.list()) {
      if (!retainedFileNames.includes(file.name)) file.delete();
    }
  },
};
