import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { Field } from '@/components/ui/field';
import { AdaptiveRow, useAdaptiveItemStyle } from '@/components/ui/stack';
import type { EggFormValues } from '@/lib/eggs/egg-form-schema';

export function LaidTimeInput(): ReactElement {
  const { value, onChange } = useController<EggFormValues, 'laidTime'>({ name: 'laidTime' }).field;
  return (
    <DateTimeInput
      mode="time"
      label="Time"
      value={value}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}

export function LaidFields({ hatchDate }: { hatchDate?: string | null }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<EggFormValues, 'laidDate'>({ name: 'laidDate' });
  const dateStyle = useAdaptiveItemStyle(1.05);
  const timeStyle = useAdaptiveItemStyle();
  return (
    <Field ref={ref} error={error?.message}>
      <AdaptiveRow gap={10}>
        <Field label="Laid" style={dateStyle}>
          <DateTimeInput
            mode="date"
            label="Laid"
            value={value}
            minimumDate={hatchDate}
            isInvalid={Boolean(error)}
            onChange={onChange}
          />
        </Field>
        <Field label="Time" style={timeStyle}>
          <LaidTimeInput />
        </Field>
      </AdaptiveRow>
    </Field>
  );
}
