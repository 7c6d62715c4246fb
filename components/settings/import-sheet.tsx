import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ProgressBar } from '@/components/ui/bar';
import { Button } from '@/components/ui/button';
import { Notice, type NoticeProps } from '@/components/ui/notice';
import { Sheet, SheetBody, SheetFooter, SheetHeader } from '@/components/ui/sheet';
import { useExport } from '@/hooks/use-export';
import type { ImportController } from '@/hooks/use-import';
import { calculateImportChanges, formatImportResult } from '@/lib/backup/import-plan';
import { ImportConfirmation } from './import-confirmation';

const TITLE = 'Import records';

function ImportOutcome({ onClose, ...notice }: NoticeProps & { onClose(): void }): ReactElement {
  const announcement = `${notice.title}. ${notice.message}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
  return (
    <>
      <SheetBody>
        <Notice {...notice} />
      </SheetBody>
      <SheetFooter>
        <Button label="Done" onPress={onClose} />
      </SheetFooter>
    </>
  );
}

/** Every step after the file picker, in one sheet. Mount it while the import is not idle. */
export function ImportSheet({ importer }: { importer: ImportController }): ReactElement {
  const { state, closeImport } = importer;
  const exporter = useExport();
  const isWorking = state.status === 'checking' || state.status === 'writing';

  return (
    <Sheet label={TITLE} isLocked={isWorking || exporter.isRunning} onClose={closeImport}>
      {isWorking && (
        <>
          <SheetHeader title={TITLE} subtitle="Keep Shellbook open until this finishes." />
          <SheetBody>
            <ProgressBar
              label={state.status === 'checking' ? 'Checking the file' : 'Saving the records'}
              progress={state.progress}
            />
          </SheetBody>
        </>
      )}
      {state.status === 'confirming' && (
        <ImportConfirmation state={state} importer={importer} exporter={exporter} />
      )}
      {state.status === 'rejected' && (
        <ImportOutcome
          icon="document-outline"
          accent="destructive"
          title="This file could not be read"
          message={state.cause}
          onClose={closeImport}
        />
      )}
      {state.status === 'finished' && (
        <ImportOutcome
          icon="checkmark"
          title="Import finished"
          message={formatImportResult(
            calculateImportChanges(state.overlap, state.mode),
            state.mode,
          )}
          onClose={closeImport}
        />
      )}
    </Sheet>
  );
}
