import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSelectionStyle } from '@/components/ui/chip';
import { ConfirmationActions } from '@/components/ui/confirmation';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SheetBody, SheetHeader } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { CARD_PADDING, RADIUS } from '@/constants/layout';
import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { useDisplay } from '@/context/display-context';
import type { ExportController } from '@/hooks/use-export';
import type { ImportConfirmationState, ImportController } from '@/hooks/use-import';
import { calculateImportChanges, formatImportPlan } from '@/lib/backup/import-plan';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/date-format';
import { formatRecordCounts } from '@/lib/records/record-counts';
import type { ImportMode } from '@/lib/storage/bulk-write';
import { ExportFirstButton } from './export-status';

const MODE_TITLES: Record<ImportMode, string> = {
  merge: 'Merge with my records',
  replace: 'Replace my records',
};

interface ImportConfirmationProps {
  state: ImportConfirmationState;
  importer: ImportController;
  exporter: ExportController;
}

function ModeOption({
  mode,
  state,
  importer,
}: ImportConfirmationProps & { mode: ImportMode }): ReactElement {
  const isSelected = mode === state.mode;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={MODE_TITLES[mode]}
      subtitle={formatImportPlan(calculateImportChanges(state.overlap, mode), mode)}
      leading={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      }
      style={[styles.option, useSelectionStyle(isSelected)]}
      onPress={() => importer.selectMode(mode)}
    />
  );
}

export function ImportConfirmation(props: ImportConfirmationProps): ReactElement {
  const { state, importer, exporter } = props;
  const { dateFormat } = useDisplay();
  const { hens, eggs, exportedAt } = state.file;
  const contents =
    formatRecordCounts({ henCount: hens.length, eggCount: eggs.length }) || 'No records';
  const isReplace = state.mode === 'replace';
  return (
    <>
      <SheetHeader
        title="Import records"
        subtitle={`${contents}, exported ${formatDate(toCalendarDate(new Date(exportedAt)), dateFormat)}`}
      />
      <SheetBody>
        <Column role="radiogroup" aria-label="How to import">
          <ModeOption mode="merge" {...props} />
          <ModeOption mode="replace" {...props} />
        </Column>
        {isReplace && state.overlap.hens.storedCount > 0 && (
          <ExportFirstButton exporter={exporter} />
        )}
      </SheetBody>
      <ConfirmationActions
        confirmLabel={isReplace ? 'Replace' : 'Merge'}
        isDestructive={isReplace}
        isBusy={exporter.isRunning}
        error={state.hasWriteFailed && SAVE_FAILED_MESSAGE}
        onConfirm={importer.confirmImport}
        onCancel={importer.closeImport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: CARD_PADDING,
  },
});
