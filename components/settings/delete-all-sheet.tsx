import { useState, type ReactElement } from 'react';
import { DeleteSheet } from '@/components/ui/delete-sheet';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { useDeleteAllData } from '@/hooks/use-bulk-write';
import { useExport } from '@/hooks/use-export';
import { useHens } from '@/hooks/use-hens';
import { countFlockRecords } from '@/lib/hens/flock';
import { formatRecordCounts } from '@/lib/records/record-counts';
import { ExportFirstButton } from './export-status';

const CONFIRMATION_WORD = 'DELETE';
const INPUT_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

interface DeleteAllSheetProps {
  onDeleted(): void;
  onClose(): void;
}

export function DeleteAllSheet({ onDeleted, onClose }: DeleteAllSheetProps): ReactElement {
  const deleteAllData = useDeleteAllData();
  const exporter = useExport();
  const recordsText = formatRecordCounts(countFlockRecords(useHens())) || 'all records';
  const [typedText, setTypedText] = useState('');
  return (
    <DeleteSheet
      title="Delete all data?"
      message={`This removes ${recordsText} from this phone, with every photo, and resets Settings. It cannot be undone.`}
      mutation={deleteAllData}
      isBusy={exporter.isRunning}
      isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
      onConfirm={() => deleteAllData.mutate(undefined, { onSuccess: onDeleted })}
      onCancel={onClose}
    >
      {!deleteAllData.isPending && <ExportFirstButton exporter={exporter} />}
      <Field label={INPUT_LABEL}>
        <Input
          aria-label={INPUT_LABEL}
          value={typedText}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={setTypedText}
        />
      </Field>
    </DeleteSheet>
  );
}
