import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { filePicker, fileSharing } from '@/device/files';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

async function pickCachedCopy() {
  const copy = new File(Paths.cache, 'DocumentPicker', 'backup.bin');
  copy.create({ intermediates: true });
  copy.write('{"a":1}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return { copy, pickedFile: await filePicker.pickFile() };
}

afterEach(() => fileSharing.deleteCachedFiles());

test('pickFile resolves to null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickFile()).toBeNull();
});

test('pickFile accepts any MIME type, and gives the size and the text', async () => {
  const { pickedFile } = await pickCachedCopy();
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect([pickedFile.byteCount, await pickedFile.readText()]).toEqual([7, '{"a":1}']);
});

test('deleteCachedCopy deletes the picked copy', async () => {
  const { copy, pickedFile } = await pickCachedCopy();
  pickedFile.deleteCachedCopy();
  expect(copy.exists).toBe(false);
});

test.each([
  ['json', { mimeType: 'application/json', UTI: 'public.json' }],
  ['csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }],
])('a %s export is shared whole, with its MIME type and UTI', async (type, expectedOptions) => {
  const exportFile = fileSharing.createExportFile('shellbook-2027-01-11', type);
  await exportFile.appendText('first ');
  await exportFile.appendText('second');
  await exportFile.openShareSheet();
  const expectedUri = `${Paths.cache.uri}exports/shellbook-2027-01-11.${type}`;
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, expectedOptions);
  expect(await new File(expectedUri).text()).toBe('first second');
});

test('deleteCachedFiles deletes exports and picked copies', async () => {
  const { copy } = await pickCachedCopy();
  fileSharing.createExportFile('old', 'json');
  fileSharing.deleteCachedFiles();
  expect([copy.exists, new File(Paths.cache, 'exports', 'old.json').exists]).toEqual([
    false,
    false,
  ]);
});
