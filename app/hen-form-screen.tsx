import { useState, type ReactElement } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { BreedField, HatchDateField, NameField, StatusField } from '@/components/hens/hen-fields';
import { HenPhotoField } from '@/components/hens/hen-photo-field';
import { FormScreen } from '@/components/ui/form-screen';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { TextField } from '@/components/ui/text-field';
import { useServices } from '@/context/app-services';
import { useDisplay } from '@/context/display-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useHen, useSaveHen } from '@/hooks/use-hens';
import { useSuccessFeedback } from '@/hooks/use-success-feedback';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { HenInput } from '@/lib/hens/hen';
import { createHenFormSchema, createHenFormValues } from '@/lib/hens/hen-form-schema';
import { createRecordMetadata } from '@/lib/records/record-metadata';
import { MAX_NOTES_LENGTH } from '@/lib/text/text-schema';
import type { ScreenProps } from './routes';

export function HenFormScreen({ navigation, route }: ScreenProps<'HenForm'>): ReactElement {
  const { createId, getNow } = useServices();
  const display = useDisplay();
  const originalHen = useHen(route.params.henId);
  const saveHenMutation = useSaveHen();
  const showSuccess = useSuccessFeedback();
  // Assigned once, so that a repeated save writes the same record.
  const [henId] = useState(() => originalHen?.id ?? createId());
  const form = useValidatedForm(createHenFormValues(originalHen), () =>
    createHenFormSchema({ display, originalHen }),
  );
  const guard = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  async function saveHen(input: HenInput): Promise<void> {
    await saveHenMutation.mutateAsync({
      ...input,
      ...createRecordMetadata(henId, getNow(), originalHen),
    });
    showSuccess('Hen saved');
    guard.leaveScreen(() => navigation.goBack());
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={originalHen ? 'Edit hen' : 'New hen'}
        guard={guard}
        onSave={form.handleSubmit(saveHen)}
      >
        <FormScrollView>
          <HenPhotoField henId={henId} />
          <NameField henId={henId} />
          <BreedField />
          <HatchDateField />
          <StatusField />
          <TextField<HenInput>
            name="notes"
            label="Notes"
            placeholder="Leg ring, markings, where she came from"
            characterLimit={MAX_NOTES_LENGTH}
            multiline
          />
        </FormScrollView>
      </FormScreen>
    </FormProvider>
  );
}
