import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker, FileSharing } from '@/context/app-services';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { byteCount: file.size, readText: () => file.text(), deleteCachedCopy: () => undefined };
  },
};

const downloadUrls: string[] = [];

/** A download stands in for the share sheet. */
export const browserFileSharing: FileSharing = {
  createExportFile(baseName, type) {
    const parts: Blob[] = [];
    return {
      appendText: async (text) => void parts.push(new Blob([text])),
      getByteCount: () => new Blob(parts).size,
      async openShareSheet() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(parts));
        link.download = `${baseName}.${type}`;
        link.click();
        downloadUrls.push(link.href);
      },
    };
  },
  deleteCachedFiles: () => downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
