import { useState } from 'react';
import { useServices, type PickedFile } from '@/context/app-services';
import { ImportFileError } from '@/lib/backup/import-error';
import { readImportFile, type ImportFile } from '@/lib/backup/import-file';
import type { ImportMode, RecordOverlap } from '@/lib/storage/bulk-write';
import { useRefreshAfterBulkWrite } from './use-bulk-write';
import { useExclusiveAction } from './use-exclusive-action';

export interface ImportConfirmationState {
  status: 'confirming';
  file: ImportFile;
  overlap: RecordOverlap;
  mode: ImportMode;
  hasWriteFailed: boolean;
}

export type ImportState =
  | { status: 'idle' }
  | { status: 'checking' | 'writing'; progress: number }
  | { status: 'rejected'; cause: string }
  | ImportConfirmationState
  | { status: 'finished'; overlap: RecordOverlap; mode: ImportMode };

export interface ImportController {
  state: ImportState;
  startImport(): void;
  selectMode(mode: ImportMode): void;
  confirmImport(): void;
  closeImport(): void;
}

/** Share of the checking progress that validation takes; the comparison by ID takes the rest. */
const VALIDATION_PROGRESS_SHARE = 0.7;

export function useImport(): ImportController {
  const { repository, filePicker, haptics } = useServices();
  const refreshAfterBulkWrite = useRefreshAfterBulkWrite();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  async function checkFile(pickedFile: PickedFile): Promise<void> {
    const reportProgress = (progress: number): void => setState({ status: 'checking', progress });
    reportProgress(0);
    const file = await readImportFile(pickedFile, (fraction) =>
      reportProgress(fraction * VALIDATION_PROGRESS_SHARE),
    ).finally(pickedFile.deleteCachedCopy);
    const overlap = await repository.measureOverlap(file, (fraction) =>
      reportProgress(VALIDATION_PROGRESS_SHARE + fraction * (1 - VALIDATION_PROGRESS_SHARE)),
    );
    setState({ status: 'confirming', file, overlap, mode: 'merge', hasWriteFailed: false });
  }

  const startImport = useExclusiveAction(async () => {
    try {
      const pickedFile = await filePicker.pickFile();
      if (pickedFile) await checkFile(pickedFile);
    } catch (error) {
      const cause =
        error instanceof ImportFileError
          ? error.userMessage
          : 'It could not be opened on this phone. Please try again.';
      setState({ status: 'rejected', cause });
    }
  });

  const confirmImport = useExclusiveAction(async () => {
    if (state.status !== 'confirming') return;
    const { file, overlap, mode } = state;
    const reportProgress = (progress: number): void => setState({ status: 'writing', progress });
    reportProgress(0);
    try {
      await repository.importRecords(file, mode, reportProgress);
    } catch {
      setState({ ...state, hasWriteFailed: true });
      return;
    }
    await refreshAfterBulkWrite();
    haptics.playSuccess();
    setState({ status: 'finished', overlap, mode });
  });

  return {
    state,
    startImport,
    selectMode: (mode) => state.status === 'confirming' && setState({ ...state, mode }),
    confirmImport,
    closeImport: () => setState({ status: 'idle' }),
  };
}
