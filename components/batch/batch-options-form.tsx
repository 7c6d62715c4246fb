import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RowCard } from '@/components/ui/card';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { SwitchRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDisplay } from '@/context/display-context';
import { formatDate, formatDateAdverbial } from '@/lib/dates/date-format';
import type { BatchOptions } from '@/lib/eggs/batch-entry';

interface BatchOptionsFormProps {
  options: BatchOptions;
  onChange(changes: Partial<BatchOptions>): void;
}

export function BatchOptionsForm({ options, onChange }: BatchOptionsFormProps): ReactElement {
  const display = useDisplay();
  const dateText = formatDate(options.laidDate, display.dateFormat);
  const laidText = `Laid ${formatDateAdverbial(options.laidDate, display)}`;
  return (
    <Column style={styles.form}>
      <DateTimeInput
        mode="date"
        label="Laid"
        value={options.laidDate}
        text={laidText}
        trailingText={laidText.includes(dateText) ? undefined : dateText}
        onChange={(laidDate) => onChange({ laidDate })}
      />
      <RowCard>
        <SwitchRow
          title="Same as last egg"
          subtitle="Copies colour, shape and texture"
          isOn={options.copiesLastEgg}
          onChange={(copiesLastEgg) => onChange({ copiesLastEgg })}
        />
        <SwitchRow
          title="No defects"
          subtitle="Unless you add one to an egg"
          isOn={options.recordsNoDefects}
          onChange={(recordsNoDefects) => onChange({ recordsNoDefects })}
        />
      </RowCard>
      <Text role="heading" variant="label" style={styles.heading}>
        Who laid?
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { paddingBottom: 10 },
  heading: { marginTop: 6 },
});
