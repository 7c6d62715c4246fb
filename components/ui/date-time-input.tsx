import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useServices } from '@/context/app-services';
import { useDisplay } from '@/context/display-context';
import { formatRelativeDate } from '@/lib/dates/date-format';
import { capitalizeText } from '@/lib/text/text-format';
import { IconButton } from './button';
import { Icon } from './icon';
import { InputFrame } from './input';
import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  /** Replaces the formatted value. */
  text?: string;
  trailingText?: string;
  minimumDate?: string | null;
  isInvalid?: boolean;
  onChange(value: string): void;
  /** Makes the value optional. */
  onClear?(): void;
}

/** Opens the platform's picker. Dates are limited to today and earlier. */
export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, value, trailingText, minimumDate, isInvalid, onChange, onClear } = props;
  const { DateTimePicker, getNow } = useServices();
  const display = useDisplay();
  const [pickerValue, setPickerValue] = useState<string | null>(null);
  const isDate = mode === 'date';
  const formattedValue =
    value && isDate ? capitalizeText(formatRelativeDate(value, display)) : value;
  const text = props.text ?? formattedValue ?? 'Optional';

  function openPicker(): void {
    setPickerValue(value ?? (isDate ? display.today : format(getNow(), 'HH:mm')));
  }

  function handlePick(pickedValue: string): void {
    setPickerValue(null);
    onChange(pickedValue);
  }

  return (
    <InputFrame isInvalid={isInvalid}>
      <Touchable
        role="combobox"
        // The picker is modal, so this control is reachable only while it is closed.
        aria-expanded={false}
        aria-label={label}
        accessibilityValue={{ text }}
        style={styles.button}
        onPress={openPicker}
      >
        <Icon
          name={isDate ? 'calendar-outline' : 'time-outline'}
          size={18}
          color={value ? 'primary' : 'mutedForeground'}
        />
        <Row fills wraps spreads gap={0}>
          <Text variant="input" color={value ? 'foreground' : 'mutedForeground'}>
            {text}
          </Text>
          {trailingText && (
            <Text variant="caption" style={styles.trailingText}>
              {trailingText}
            </Text>
          )}
        </Row>
      </Touchable>
      {onClear && value && (
        <IconButton
          label={`Clear ${label.toLowerCase()}`}
          icon="close-circle"
          iconSize={20}
          color="mutedForeground"
          style={styles.clearButton}
          onPress={onClear}
        />
      )}
      {pickerValue && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={pickerValue}
          minimumDate={minimumDate}
          maximumDate={isDate ? display.today : undefined}
          onPick={handlePick}
          onDismiss={() => setPickerValue(null)}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
  },
  trailingText: { paddingRight: 12 },
  clearButton: { marginLeft: -10 },
});
