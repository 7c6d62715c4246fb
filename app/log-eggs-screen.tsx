import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { BatchList } from '@/components/batch/batch-list';
import { FormScreen } from '@/components/ui/form-screen';
import { useServices } from '@/context/app-services';
import { createBatchStore } from '@/context/batch-store';
import { useDisplay } from '@/context/display-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSaveEggs } from '@/hooks/use-eggs';
import { useHens } from '@/hooks/use-hens';
import { usePreferences, useUpdatePreferences } from '@/hooks/use-settings';
import { useSuccessFeedback } from '@/hooks/use-success-feedback';
import { hasBatchInput, validateBatch, type BatchOptions } from '@/lib/eggs/batch-entry';
import { isActiveHen, sortHensByName } from '@/lib/hens/flock';
import type { HenSummary } from '@/lib/hens/hen';
import { createRecordMetadata } from '@/lib/records/record-metadata';
import { formatCount } from '@/lib/text/text-format';
import type { ScreenProps } from './routes';

export function LogEggsScreen({ navigation }: ScreenProps<'LogEggs'>): ReactElement {
  const { createId, getNow } = useServices();
  const display = useDisplay();
  const flock = useHens();
  const hens = useMemo(() => sortHensByName(flock.filter(isActiveHen)), [flock]);
  const { copiesLastEgg } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const saveEggs = useSaveEggs();
  const showSuccess = useSuccessFeedback();
  const listRef = useRef<FlashListRef<HenSummary>>(null);

  const [options, setOptions] = useState<BatchOptions>({
    laidDate: display.today,
    copiesLastEgg,
    recordsNoDefects: false,
  });
  const [store] = useState(() => createBatchStore(createId));
  // Both selectors return primitives, so typing in a row does not render this screen.
  const checkedCount = useStore(
    store,
    (state) => Object.values(state.entriesByHenId).filter((entry) => entry.isChecked).length,
  );
  const guard = useDiscardGuard(
    useStore(store, (state) => Object.values(state.entriesByHenId).some(hasBatchInput)),
  );

  function changeOptions(changes: Partial<BatchOptions>): void {
    setOptions({ ...options, ...changes });
    store.setState({ errorsByHenId: {} });
    if (changes.copiesLastEgg !== undefined)
      updatePreferences({ copiesLastEgg: changes.copiesLastEgg });
  }

  async function saveBatch(): Promise<void> {
    const { eggInputs, errorsByHenId } = validateBatch(
      hens,
      store.getState().entriesByHenId,
      options,
      display,
    );
    store.setState({ errorsByHenId });
    const firstErrorIndex = hens.findIndex((hen) => hen.id in errorsByHenId);
    if (firstErrorIndex >= 0) {
      void listRef.current?.scrollToIndex({ index: firstErrorIndex, animated: true });
      return;
    }
    const now = getNow();
    await saveEggs.mutateAsync(
      eggInputs.map((input) => ({ ...input, ...createRecordMetadata(input.id, now) })),
    );
    showSuccess(`${formatCount(eggInputs.length, 'egg')} saved`);
    guard.leaveScreen(() => navigation.goBack());
  }

  return (
    <FormScreen
      title="Log eggs"
      saveLabel={checkedCount > 0 ? `Save ${formatCount(checkedCount, 'egg')}` : 'Save'}
      isSaveDisabled={checkedCount === 0}
      guard={guard}
      onSave={saveBatch}
    >
      <BatchList
        hens={hens}
        store={store}
        options={options}
        listRef={listRef}
        onChangeOptions={changeOptions}
      />
    </FormScreen>
  );
}
