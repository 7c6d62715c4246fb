import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ComparisonPickerSheet } from '@/components/comparison/comparison-picker-sheet';
import { EggComparison } from '@/components/comparison/egg-comparison';
import { HenComparison } from '@/components/comparison/hen-comparison';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ActionBar, HeaderButton, Screen, ScrollContent } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useComparisonDraft, useComparisonStore } from '@/context/comparison-store';
import { useHens } from '@/hooks/use-hens';
import {
  DRAFT_ID_KEYS,
  formatSelectionCount,
  MIN_COMPARISON_SIZE,
} from '@/lib/comparison/comparison-draft';
import { RANGE_OPTIONS } from '@/lib/dates/date-range';
import type { ScreenProps } from './routes';

const MODE_OPTIONS = [
  { value: 'eggs', label: 'Eggs' },
  { value: 'hens', label: 'Hens' },
] as const;

export function CompareScreen({ navigation }: ScreenProps<'Compare'>): ReactElement {
  const { setState: updateDraft } = useComparisonStore();
  const draft = useComparisonDraft();
  const hasHens = useHens().length > 0;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mode } = draft;
  const selectedIds = draft[DRAFT_ID_KEYS[mode]];
  const hasSelection = selectedIds.length > 0;

  return (
    <Screen
      title="Compare"
      headerActions={
        hasHens &&
        mode === 'eggs' && (
          <HeaderButton
            label="Add egg"
            icon="add"
            onPress={() => navigation.navigate('NewEgg', {})}
          />
        )
      }
    >
      <ScrollContent>
        <SegmentedControl
          label="What to compare"
          options={MODE_OPTIONS}
          value={mode}
          onChange={(value) => updateDraft({ mode: value })}
        />
        {mode === 'hens' && (
          <SegmentedControl
            label="Range"
            options={RANGE_OPTIONS}
            value={draft.rangeDays}
            onChange={(rangeDays) => updateDraft({ rangeDays })}
          />
        )}
        {selectedIds.length < MIN_COMPARISON_SIZE && (
          <View style={!hasSelection && styles.notice}>
            <Notice
              icon={hasSelection ? undefined : 'swap-horizontal'}
              title={`Add at least two ${mode} to compare.`}
              message={hasHens ? `Up to four ${mode} fit side by side.` : 'Start by adding a hen.'}
            />
          </View>
        )}
        {hasSelection && mode === 'eggs' && (
          <EggComparison
            eggIds={selectedIds}
            onOpenEgg={(eggId) => navigation.navigate('EggDetail', { eggId })}
          />
        )}
        {hasSelection && mode === 'hens' && (
          <HenComparison
            henIds={selectedIds}
            rangeDays={draft.rangeDays}
            onOpenHen={(henId) => navigation.navigate('HenDetail', { henId })}
          />
        )}
      </ScrollContent>
      <ActionBar>
        {hasSelection && (
          <Button
            label="Clear"
            variant="secondary"
            share={1}
            onPress={() => updateDraft({ [DRAFT_ID_KEYS[mode]]: [] })}
          />
        )}
        {hasHens ? (
          <Button
            label={`Choose ${mode} (${formatSelectionCount(selectedIds)})`}
            share={3.4}
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          <Button
            label="Add hen"
            icon="add"
            share={1}
            onPress={() => navigation.navigate('HenForm', {})}
          />
        )}
      </ActionBar>
      {isPickerOpen && (
        <ComparisonPickerSheet
          mode={mode}
          selectedIds={selectedIds}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center' },
});
