import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { ExportFileType, FilePicker, FileSharing } from '@/context/app-services';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies the picked file here, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const SHARING_OPTIONS: Record<ExportFileType, SharingOptions> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export const filePicker: FilePicker = {
  async pickFile() {
    // Android can report a .json file as application/octet-stream, which a filter would disable.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      byteCount: file.size,
      readText: () => file.text(),
      deleteCachedCopy: () => file.delete(),
    };
  },
};

export const fileSharing: FileSharing = {
  createExportFile(baseName, type) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, `${baseName}.${type}`);
    file.create({ intermediates: true, overwrite: true });
    return {
      appendText: async (text) => file.write(text, { append: true }),
      getByteCount: () => file.size,
      openShareSheet: () => shareAsync(file.uri, SHARING_OPTIONS[type]),
    };
  },
  deleteCachedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
