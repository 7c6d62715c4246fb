import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/ui/bar';
import { Button } from '@/components/ui/button';
import { InlineMessage } from '@/components/ui/inline-message';
import type { ExportController, ExportState } from '@/hooks/use-export';
import { MAX_IMPORT_MEGABYTES } from '@/lib/backup/export-format';

export function ExportStatus({ state }: { state: ExportState }): ReactElement | null {
  if (state.status === 'running')
    return <ProgressBar label="Creating the file" progress={state.progress} />;
  if (state.status === 'failed') {
    return (
      <InlineMessage message="Could not export, please try again. Check that the phone has free space." />
    );
  }
  if (state.status === 'exceededImportLimit') {
    return (
      <InlineMessage
        message={`This file is larger than ${MAX_IMPORT_MEGABYTES} MB, so Shellbook cannot import it again. Keep your records on this phone.`}
      />
    );
  }
  return null;
}

/**
 * For use inside a sheet, which must be locked while the export runs: iOS presents the share sheet
 * over an open Modal, but can fail to do so over one that is closing.
 */
export function ExportFirstButton({ exporter }: { exporter: ExportController }): ReactElement {
  return (
    <>
      <Button
        label="Export first"
        icon="share-outline"
        variant="tinted"
        disabled={exporter.isRunning}
        onPress={() => exporter.startExport('json')}
      />
      <ExportStatus state={exporter.state} />
    </>
  );
}
