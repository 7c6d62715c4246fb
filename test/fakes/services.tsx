import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import type { AppServices, DateTimePickerProps } from '@/context/app-services';
import type { JournalRepository } from '@/lib/storage/journal-repository';

/** Accepts any typed value, so that tests can reach the rules behind the picker's bounds. */
function FakeDateTimePicker({ onPick }: DateTimePickerProps) {
  return <TextInput aria-label="Picker value" onChangeText={onPick} />;
}

export function createFakeServices(repository: JournalRepository) {
  const photoFileNames = new Set<string>();
  const cachedFiles = new Map<string, string>();
  const sharedFiles: { name: string; text: string }[] = [];

  const services = {
    repository,
    getNow: () => new Date(),
    createId: () => randomUUID(),
    firstWeekday: 1,
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'picked', uri: 'file:///cache/picked.png' }),
      openPermissionSettings: jest.fn(),
    },
    photoStore: {
      savePhoto: async (_, fileName) => void photoFileNames.add(fileName),
      getPhotoUri: (fileName) => `file:///photos/${fileName}`,
      deletePhotosExcept(retainedFileNames) {
        for (const name of photoFileNames)
          if (!retainedFileNames.includes(name)) photoFileNames.delete(name);
      },
    },
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    fileSharing: {
      createExportFile(baseName, type) {
        const name = `${baseName}.${type}`;
        const readText = () => cachedFiles.get(name) ?? '';
        return {
          appendText: async (text) => void cachedFiles.set(name, readText() + text),
          getByteCount: () => Buffer.byteLength(readText()),
          openShareSheet: async () => void sharedFiles.push({ name, text: readText() }),
        };
      },
      deleteCachedFiles: () => cachedFiles.clear(),
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    useFontScale: () => 1,
    setNativeAppearance: jest.fn(),
    hideSplashScreen: jest.fn(),
  } satisfies AppServices;

  return { services, photoFileNames, cachedFiles, sharedFiles };
}
