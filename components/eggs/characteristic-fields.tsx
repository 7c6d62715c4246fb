import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/components/ui/field';
import { InlineMessage } from '@/components/ui/inline-message';
import { TextField } from '@/components/ui/text-field';
import { useDisplay } from '@/context/display-context';
import type { EggFormValues } from '@/lib/eggs/egg-form-schema';
import { THICKNESS_UNIT } from '@/lib/eggs/egg-units';
import { MAX_NOTES_LENGTH } from '@/lib/text/text-schema';
import { ColourField, ShapeField, TextureField } from './appearance-fields';
import { DefectsField } from './defects-field';

/** The egg fields below the date. Requires a FormProvider of EggFormValues. */
export const CharacteristicFields = memo(function CharacteristicFields(): ReactElement {
  const { weightUnit } = useDisplay();
  const {
    field: { ref },
    fieldState: { error },
  } = useController<EggFormValues>({ name: 'characteristics' });
  return (
    <>
      <Field ref={ref}>
        {error?.message && <InlineMessage message={error.message} />}
        <TextField<EggFormValues> name="weight" label="Weight" variant="metric" unit={weightUnit} />
      </Field>
      <ColourField />
      <ShapeField />
      <TextureField />
      <DefectsField />
      <TextField<EggFormValues>
        name="thickness"
        label="Thickness, measured by you"
        placeholder="Optional"
        unit={THICKNESS_UNIT.symbol}
      />
      <TextField<EggFormValues>
        name="notes"
        label="Notes"
        placeholder="Anything else about this egg"
        characterLimit={MAX_NOTES_LENGTH}
        multiline
      />
    </>
  );
});
