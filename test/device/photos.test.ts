import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { photoPicker, photoStore } from '@/device/photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

async function savePickedPhoto(fileName) {
  const pickedFile = createCacheFile('picked.heic', 'original');
  const saveAsync = async () => ({ uri: createCacheFile('encoded.jpg', 'encoded').uri });
  const resize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync }) }));
  ImageManipulator.manipulate.mockReturnValue({ resize });
  await photoStore.savePhoto(pickedFile.uri, fileName);
  return { pickedFile, resize };
}

afterEach(() => photoStore.deletePhotosExcept([]));

test('pickPhoto reports a denial without opening the picker', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photoPicker.pickPhoto()).toEqual({ status: 'denied' });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('pickPhoto reports a cancel', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pickPhoto()).toEqual({ status: 'cancelled' });
});

test('pickPhoto uses the square editing picker', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///picked.jpg' }],
  });
  expect(await photoPicker.pickPhoto()).toEqual({ status: 'picked', uri: 'file:///picked.jpg' });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
  );
});

test('savePhoto stores a 512 px copy in the documents directory', async () => {
  const { resize } = await savePickedPhoto('hen.jpg');
  expect(resize).toHaveBeenCalledWith({ width: 512 });
  expect(photoStore.getPhotoUri('hen.jpg')).toBe(`${Paths.document.uri}photos/hen.jpg`);
  expect(await new File(photoStore.getPhotoUri('hen.jpg')).text()).toBe('encoded');
});

test('savePhoto deletes the picked file', async () => {
  expect((await savePickedPhoto('hen.jpg')).pickedFile.exists).toBe(false);
});

test('deletePhotosExcept keeps only the named files', async () => {
  await savePickedPhoto('kept.jpg');
  await savePickedPhoto('orphan.jpg');
  photoStore.deletePhotosExcept(['kept.jpg']);
  expect(new Directory(Paths.document, 'photos').list().map((file) => file.name)).toEqual([
    'kept.jpg',
  ]);
});
