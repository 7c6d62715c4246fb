import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { Field } from '@/components/ui/field';
import { InlineMessage } from '@/components/ui/inline-message';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { useHens } from '@/hooks/use-hens';
import { findDuplicateHen, suggestBreeds } from '@/lib/hens/flock';
import { MAX_BREED_LENGTH, MAX_NAME_LENGTH, type HenInput } from '@/lib/hens/hen';

const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'retired', label: 'Retired' },
] as const;

export function NameField({ henId }: { henId: string }): ReactElement {
  const [name, status] = useWatch<HenInput, ['name', 'status']>({ name: ['name', 'status'] });
  const duplicateHen = findDuplicateHen(useHens(), { id: henId, name, status });
  return (
    <TextField<HenInput>
      name="name"
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
      characterLimit={MAX_NAME_LENGTH}
    >
      {duplicateHen && (
        <InlineMessage
          tone="warning"
          message={`You already have an active hen called ${duplicateHen.name}.`}
        />
      )}
    </TextField>
  );
}

export function BreedField(): ReactElement {
  const { setValue } = useFormContext<HenInput>();
  const breed = useWatch<HenInput, 'breed'>({ name: 'breed' });
  const suggestions = suggestBreeds(useHens(), breed ?? '');
  return (
    <TextField<HenInput>
      name="breed"
      label="Breed"
      placeholder="Optional"
      autoCapitalize="words"
      autoCorrect={false}
      characterLimit={MAX_BREED_LENGTH}
    >
      {suggestions.length > 0 && (
        <ChipGroup role="group" aria-label="Breeds in your flock">
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion}
              label={suggestion}
              variant="secondary"
              size="compact"
              onPress={() => setValue('breed', suggestion, { shouldDirty: true })}
            />
          ))}
        </ChipGroup>
      )}
    </TextField>
  );
}

export function HatchDateField(): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<HenInput, 'hatchDate'>({ name: 'hatchDate' });
  return (
    <Field ref={ref} label="Hatch date" error={error?.message}>
      <DateTimeInput
        mode="date"
        label="Hatch date"
        value={value}
        isInvalid={Boolean(error)}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
    </Field>
  );
}

export function StatusField(): ReactElement {
  const { value, onChange } = useController<HenInput, 'status'>({ name: 'status' }).field;
  return (
    <Field label="Status">
      <SegmentedControl label="Status" options={STATUS_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
