import { useState, type ReactElement } from 'react';
import { FormProvider, useFormState, useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/ui/form-screen';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { useServices } from '@/context/app-services';
import { useDisplay } from '@/context/display-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSaveEggs } from '@/hooks/use-eggs';
import { useHens } from '@/hooks/use-hens';
import { useSuccessFeedback } from '@/hooks/use-success-feedback';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Egg, EggInput } from '@/lib/eggs/egg';
import {
  convertEggToFormValues,
  createEggFormSchema,
  createEmptyEggFormValues,
} from '@/lib/eggs/egg-form-schema';
import type { Hen } from '@/lib/hens/hen';
import { createRecordMetadata } from '@/lib/records/record-metadata';
import { CharacteristicFields } from './characteristic-fields';
import { EggFormHeader } from './egg-form-header';
import { LaidFields } from './laid-fields';

interface EggFormProps {
  /** The egg to edit. Omit to create one. */
  originalEgg?: Egg;
  /** The hen of a new egg. Omit to show the hen picker. */
  henId?: string;
  onSaved(egg: Egg): void;
}

export function EggForm({ originalEgg, henId, onSaved }: EggFormProps): ReactElement {
  const { createId, getNow } = useServices();
  const display = useDisplay();
  const hens = useHens();
  const showSuccess = useSuccessFeedback();
  const saveEggs = useSaveEggs(originalEgg);
  // Assigned once, so that a repeated save writes the same record.
  const [eggId] = useState(() => originalEgg?.id ?? createId());
  const findHen = (id: string): Hen | undefined => hens.find((hen) => hen.id === id);

  const form = useValidatedForm(
    originalEgg
      ? convertEggToFormValues(originalEgg, display.weightUnit)
      : createEmptyEggFormValues(henId ?? '', display.today),
    (values) => createEggFormSchema({ display, originalEgg, hen: findHen(values.henId) }),
  );
  const guard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const selectedHenId = useWatch({ control: form.control, name: 'henId' });

  async function saveEgg(input: EggInput): Promise<void> {
    const egg = { ...input, ...createRecordMetadata(eggId, getNow(), originalEgg) };
    await saveEggs.mutateAsync([egg]);
    showSuccess('Egg saved');
    guard.leaveScreen(() => onSaved(egg));
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={originalEgg ? 'Edit egg' : 'New egg'}
        guard={guard}
        onSave={form.handleSubmit(saveEgg)}
      >
        <FormScrollView>
          <EggFormHeader isNewEgg={!originalEgg} hasHenPicker={henId === undefined} />
          <LaidFields hatchDate={findHen(selectedHenId)?.hatchDate} />
          <CharacteristicFields />
        </FormScrollView>
      </FormScreen>
    </FormProvider>
  );
}
