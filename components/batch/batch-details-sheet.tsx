import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { CharacteristicFields } from '@/components/eggs/characteristic-fields';
import { LaidTimeInput } from '@/components/eggs/laid-fields';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { Sheet, SheetFooter, SheetHeader } from '@/components/ui/sheet';
import type { BatchStore } from '@/context/batch-store';
import { useDisplay } from '@/context/display-context';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { formatDateAdverbial } from '@/lib/dates/date-format';
import { getChangedValues, resolveBatchValues, type BatchOptions } from '@/lib/eggs/batch-entry';
import { createEggFormSchema } from '@/lib/eggs/egg-form-schema';
import type { HenSummary } from '@/lib/hens/hen';

interface BatchDetailsSheetProps {
  hen: HenSummary;
  store: BatchStore;
  options: BatchOptions;
  onClose(): void;
}

/** The full set of egg fields for one row. Closing it in any way keeps what was entered. */
export function BatchDetailsSheet({
  hen,
  store,
  options,
  onClose,
}: BatchDetailsSheetProps): ReactElement {
  const display = useDisplay();
  const { entriesByHenId, editEntry } = store.getState();
  const initialValues = resolveBatchValues(hen, entriesByHenId[hen.id]?.overrides ?? {}, options);
  // The date is not edited here, so its rule is left to the batch's Save.
  const form = useValidatedForm(initialValues, () =>
    createEggFormSchema({ display, hen: undefined }),
  );
  const title = `${hen.name}’s egg`;

  function closeSheet(isConfirmed: boolean): void {
    const changedValues = getChangedValues(initialValues, form.getValues());
    if (isConfirmed || Object.keys(changedValues).length > 0) editEntry(hen.id, changedValues);
    onClose();
  }

  return (
    <Sheet label={title} isTall onClose={() => closeSheet(false)}>
      <SheetHeader
        title={title}
        subtitle={`Laid ${formatDateAdverbial(options.laidDate, display)}`}
        onClose={() => closeSheet(false)}
      />
      <FormProvider {...form}>
        <FormScrollView>
          <CharacteristicFields />
          <Field label="Time">
            <LaidTimeInput />
          </Field>
        </FormScrollView>
      </FormProvider>
      <SheetFooter>
        <Button label="Done" onPress={() => void form.handleSubmit(() => closeSheet(true))()} />
      </SheetFooter>
    </Sheet>
  );
}
