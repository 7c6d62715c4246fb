import { useState, type ReactElement } from 'react';
import { DeleteAllSheet } from '@/components/settings/delete-all-sheet';
import { DisplaySettings } from '@/components/settings/display-settings';
import { ExportStatus } from '@/components/settings/export-status';
import { ImportSheet } from '@/components/settings/import-sheet';
import { SettingsRow } from '@/components/settings/settings-row';
import { RowCard } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { ActionBar, Screen, ScrollContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDisplay } from '@/context/display-context';
import { useExport } from '@/hooks/use-export';
import { useFlockQuery } from '@/hooks/use-hens';
import { useImport } from '@/hooks/use-import';
import { usePreferences } from '@/hooks/use-settings';
import { useSuccessFeedback } from '@/hooks/use-success-feedback';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatDateAdverbial } from '@/lib/dates/date-format';
import { countFlockRecords } from '@/lib/hens/flock';
import { formatCount, joinDetails } from '@/lib/text/text-format';
import { version } from '@/package.json';
import type { ScreenProps } from './routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const display = useDisplay();
  const { lastExportAt } = usePreferences();
  const hens = useFlockQuery().data;
  const exporter = useExport();
  const importer = useImport();
  const showSuccess = useSuccessFeedback();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  const counts = hens && countFlockRecords(hens);
  const countsText = counts
    ? `${formatCount(counts.henCount, 'hen')}, ${formatCount(counts.eggCount, 'egg')}`
    : null;
  const lastExportText = lastExportAt
    ? `Last export created ${formatDateAdverbial(toCalendarDate(new Date(lastExportAt)), display)}.`
    : 'No export created yet.';

  function handleDeleted(): void {
    setIsDeleteOpen(false);
    showSuccess('All data deleted');
    navigation.popToTop();
  }

  return (
    <Screen title="Settings">
      <ScrollContent>
        <DisplaySettings />
        <Field label={joinDetails(['Your records', countsText])}>
          <RowCard>
            <SettingsRow
              title="Export all records"
              subtitle={`A backup file. Photos are not included.\n${lastExportText}`}
              icon="share-outline"
              disabled={exporter.isRunning}
              onPress={() => exporter.startExport('json')}
            />
            <SettingsRow
              title="Import records"
              subtitle="From a file you exported earlier"
              icon="download-outline"
              disabled={exporter.isRunning}
              onPress={importer.startImport}
            />
            <SettingsRow
              title="Export a spreadsheet"
              subtitle="One CSV row per egg. Not a backup."
              icon="grid-outline"
              accent="sky"
              disabled={exporter.isRunning}
              onPress={() => exporter.startExport('csv')}
            />
          </RowCard>
        </Field>
        <RowCard>
          <SettingsRow
            title="About these records"
            icon="information-circle-outline"
            onPress={() => navigation.navigate('About')}
          />
          <SettingsRow
            title="Delete all data"
            icon="trash-outline"
            accent="destructive"
            disabled={exporter.isRunning}
            onPress={() => setIsDeleteOpen(true)}
          />
        </RowCard>
        <Text variant="caption" align="center">{`Shellbook ${version}`}</Text>
      </ScrollContent>
      {exporter.state.status !== 'idle' && (
        <ActionBar message={<ExportStatus state={exporter.state} />} />
      )}
      {importer.state.status !== 'idle' && <ImportSheet importer={importer} />}
      {isDeleteOpen && (
        <DeleteAllSheet onDeleted={handleDeleted} onClose={() => setIsDeleteOpen(false)} />
      )}
    </Screen>
  );
}
