import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useServices, type ExportFileType } from '@/context/app-services';
import { writeCsvExport } from '@/lib/backup/csv-export';
import { MAX_IMPORT_BYTES } from '@/lib/backup/export-format';
import { writeJsonExport } from '@/lib/backup/json-export';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { useExclusiveAction } from './use-exclusive-action';
import { useUpdatePreferences } from './use-settings';

export type ExportState =
  { status: 'idle' | 'failed' | 'exceededImportLimit' } | { status: 'running'; progress: number };

export interface ExportController {
  state: ExportState;
  isRunning: boolean;
  startExport(type: ExportFileType): void;
}

export function useExport(): ExportController {
  const { repository, fileSharing, getNow } = useServices();
  const updatePreferences = useUpdatePreferences();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const reportProgress = (progress: number): void => setState({ status: 'running', progress });
  const isRunning = state.status === 'running';

  // Leaving and returning would allow a second export, which deletes the file being written.
  usePreventRemove(isRunning, () => undefined);

  const startExport = useExclusiveAction(async (type: ExportFileType) => {
    reportProgress(0);
    try {
      const now = getNow();
      const isBackup = type === 'json';
      // The receiving app may read a shared file late, so each file stays until the next export.
      fileSharing.deleteCachedFiles();
      const file = fileSharing.createExportFile(`shellbook-${toCalendarDate(now)}`, type);
      await repository.readSnapshot((snapshot) =>
        isBackup
          ? writeJsonExport(snapshot, now, file.appendText, reportProgress)
          : writeCsvExport(snapshot, file.appendText, reportProgress),
      );
      const exceedsImportLimit = isBackup && file.getByteCount() > MAX_IMPORT_BYTES;
      await file.openShareSheet();
      if (isBackup) updatePreferences({ lastExportAt: now.toISOString() });
      setState({ status: exceedsImportLimit ? 'exceededImportLimit' : 'idle' });
    } catch {
      setState({ status: 'failed' });
    }
  });

  return { state, isRunning, startExport };
}
