import type { ReactElement } from 'react';
import { Field } from '@/components/ui/field';
import { SegmentedControl, type SegmentedControlProps } from '@/components/ui/segmented-control';
import { useDisplay } from '@/context/display-context';
import { usePreferences, useUpdatePreferences, useUpdateSettings } from '@/hooks/use-settings';
import { formatDate } from '@/lib/dates/date-format';
import { settingsSchema } from '@/lib/settings/settings';

const WEIGHT_UNIT_OPTIONS = [
  { value: 'g', label: 'Grams (g)' },
  { value: 'oz', label: 'Ounces (oz)' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function SegmentedField<Value>(props: SegmentedControlProps<Value>): ReactElement {
  return (
    <Field label={props.label}>
      <SegmentedControl {...props} />
    </Field>
  );
}

export function DisplaySettings(): ReactElement {
  const display = useDisplay();
  const preferences = usePreferences();
  const updateSettings = useUpdateSettings();
  const updatePreferences = useUpdatePreferences();
  // Day 31 cannot be mistaken for a month.
  const exampleDate = `${display.today.slice(0, 4)}-01-31`;
  const dateFormatOptions = settingsSchema.shape.dateFormat.options.map((value) => ({
    value,
    label: formatDate(exampleDate, value),
  }));
  return (
    <>
      <SegmentedField
        label="Weight unit"
        options={WEIGHT_UNIT_OPTIONS}
        value={display.weightUnit}
        onChange={(weightUnit) => updateSettings({ weightUnit })}
      />
      <SegmentedField
        label="Date format"
        options={dateFormatOptions}
        value={display.dateFormat}
        onChange={(dateFormat) => updateSettings({ dateFormat })}
      />
      <SegmentedField
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={preferences.appearance}
        onChange={(appearance) => updatePreferences({ appearance })}
      />
    </>
  );
}
