import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { ConfirmationActions } from '@/components/ui/confirmation';
import { Sheet, SheetBody, SheetHeader } from '@/components/ui/sheet';
import type { DateTimePickerProps } from '@/context/app-services';
import { useTheme } from '@/context/theme-context';
import { toCalendarDate } from '@/lib/dates/calendar-date';

/** A day without a daylight saving transition, so every HH:mm value exists on it. */
const TIME_REFERENCE_DATE = '2001-01-10';
const EARLIEST_DATE = '1970-01-01';

interface NativeOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function createNativeOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): NativeOptions {
  if (mode === 'time') return { mode, value: parseISO(`${TIME_REFERENCE_DATE}T${value}`) };
  const end = endOfDay(parseISO(maximumDate ?? value));
  // The picker throws when minimumDate is after maximumDate, as an imported hatch date can be.
  const start = min([parseISO(minimumDate ?? EARLIEST_DATE), end]);
  return {
    mode,
    value: clamp(parseISO(value), { start, end }),
    minimumDate: start,
    maximumDate: end,
  };
}

/** Reads local date parts: toISOString would give the UTC day. */
function formatPickedValue(date: Date, mode: DateTimePickerProps['mode']): string {
  return mode === 'date' ? toCalendarDate(date) : format(date, 'HH:mm');
}

/** Android's picker is an imperative dialog. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, onPick, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...createNativeOptions(props),
      onValueChange: (_, date) => onPick(formatPickedValue(date, mode)),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, onPick, onDismiss } = props;
  const { scheme, colors } = useTheme();
  const options = createNativeOptions(props);
  const [selectedDate, setSelectedDate] = useState(options.value);
  return (
    <Sheet label={title} onClose={onDismiss}>
      <SheetHeader title={title} />
      <SheetBody>
        <NativeDateTimePicker
          {...options}
          value={selectedDate}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={scheme}
          accentColor={colors.primary}
          style={styles.picker}
          onValueChange={(_, date) => setSelectedDate(date)}
        />
      </SheetBody>
      <ConfirmationActions
        confirmLabel="Done"
        onConfirm={() => onPick(formatPickedValue(selectedDate, mode))}
        onCancel={onDismiss}
      />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
