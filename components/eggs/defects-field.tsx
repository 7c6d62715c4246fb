import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { toggleItem } from '@/lib/collections/arrays';
import { MAX_DEFECT_NOTE_LENGTH } from '@/lib/eggs/egg';
import type { EggFormValues } from '@/lib/eggs/egg-form-schema';
import { DEFECTS, type Defect } from '@/lib/eggs/egg-options';
import { capitalizeText } from '@/lib/text/text-format';

export function DefectsField(): ReactElement {
  const defects = useController<EggFormValues, 'defects'>({ name: 'defects' }).field;
  const defectsNone = useController<EggFormValues, 'defectsNone'>({ name: 'defectsNone' }).field;
  const defectNote = useWatch<EggFormValues, 'defectNote'>({ name: 'defectNote' });
  // A note that has text stays visible, because it is saved.
  const isNoteVisible = defects.value.length > 0 || Boolean(defectNote);

  function toggleNone(): void {
    defects.onChange([]);
    defectsNone.onChange(!defectsNone.value);
  }

  function toggleDefect(defect: Defect): void {
    defectsNone.onChange(false);
    defects.onChange(toggleItem(defects.value, defect));
  }

  return (
    <>
      <Field label="Defects">
        <ChipGroup role="group" aria-label="Defects">
          <Chip role="checkbox" label="None" isSelected={defectsNone.value} onPress={toggleNone} />
          {DEFECTS.map((defect) => (
            <Chip
              key={defect}
              role="checkbox"
              label={capitalizeText(defect)}
              isSelected={defects.value.includes(defect)}
              onPress={() => toggleDefect(defect)}
            />
          ))}
        </ChipGroup>
      </Field>
      {isNoteVisible && (
        <TextField<EggFormValues>
          name="defectNote"
          label="Defect note"
          placeholder="Optional"
          characterLimit={MAX_DEFECT_NOTE_LENGTH}
        />
      )}
    </>
  );
}
