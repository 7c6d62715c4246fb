import { createContext, type ComponentType } from 'react';
import type { AppendText } from '@/lib/backup/export-format';
import type { ImportSource } from '@/lib/backup/import-file';
import type { WeekdayIndex } from '@/lib/dates/month-grid';
import type { AppearancePreference } from '@/lib/settings/preferences';
import type { JournalRepository } from '@/lib/storage/journal-repository';
import { useRequiredContext } from './use-required-context';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** Requests the photo permission, then opens the picker. */
  pickPhoto(): Promise<PhotoPickResult>;
  openPermissionSettings(): Promise<void>;
}

export interface PhotoStore {
  /** Stores a downscaled copy of the picked file as `fileName` and deletes the picked file. */
  savePhoto(pickedUri: string, fileName: string): Promise<void>;
  getPhotoUri(fileName: string): string;
  deletePhotosExcept(retainedFileNames: string[]): void;
}

export interface PickedFile extends ImportSource {
  deleteCachedCopy(): void;
}

export interface FilePicker {
  /** Resolves to null when the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
}

export type ExportFileType = 'json' | 'csv';

export interface ExportFile {
  appendText: AppendText;
  getByteCount(): number;
  /** Resolves the same way whether the keeper saved the file or cancelled. */
  openShareSheet(): Promise<void>;
}

export interface FileSharing {
  createExportFile(baseName: string, type: ExportFileType): ExportFile;
  deleteCachedFiles(): void;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

/** The picker is open while it is mounted. Values are YYYY-MM-DD dates or HH:mm times. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string | null;
  maximumDate?: string;
  onPick(value: string): void;
  onDismiss(): void;
}

/** Everything that the app needs from the platform. An entry point supplies it. */
export interface AppServices {
  repository: JournalRepository;
  getNow(): Date;
  createId(): string;
  firstWeekday: WeekdayIndex;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  haptics: Haptics;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  useFontScale(): number;
  /** Applies the preference to native UI, such as the keyboard and the pickers. */
  setNativeAppearance(appearance: AppearancePreference): void;
  hideSplashScreen(): void;
}

export const AppServicesContext = createContext<AppServices | null>(null);
AppServicesContext.displayName = 'AppServicesContext';

export function useServices(): AppServices {
  return useRequiredContext(AppServicesContext);
}
